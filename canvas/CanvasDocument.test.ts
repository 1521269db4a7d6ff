import fc from 'fast-check';

import { CanvasDocument } from './CanvasDocument';

const createDocument = () => new CanvasDocument(() => {});
const listIds = (canvasDocument) => canvasDocument.listElements().map(({ id }) => id);

/** Odd revisions are visible and even ones erased, as on the server. */
function buildElement(id: string, revision = 1) {
  return { id, revision, shape: null, zIndex: id.charCodeAt(0), isErased: revision % 2 === 0 };
}

it('converges whatever the order and repetition of events', () => {
  const events = Object.entries({ a: 3, b: 2, c: 1 }).flatMap(([id, revisionCount]) =>
    Array.from({ length: revisionCount }, (_, index) => buildElement(id, index + 1)),
  );
  const deliveries = fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 });

  fc.assert(
    fc.property(deliveries, (delivered) => {
      const canvasDocument = createDocument();
      for (const element of delivered) canvasDocument.receiveElement(element);
      expect(listIds(canvasDocument)).toEqual(['a', 'c']);
    }),
    { seed: 1 },
  );
});

it('drops what was erased while disconnected and keeps what is unsent', async () => {
  const canvasDocument = createDocument();
  canvasDocument.receiveElement(buildElement('a'));
  canvasDocument.addElement(buildElement('c'));

  await canvasDocument.reloadElements(async () => [buildElement('b')]);

  expect(listIds(canvasDocument)).toEqual(['b', 'c']);
});

it('keeps the events that overtake a reload', async () => {
  const canvasDocument = createDocument();

  await canvasDocument.reloadElements(async () => {
    canvasDocument.receiveElement(buildElement('a', 2));
    canvasDocument.receiveElement(buildElement('b'));
    return [buildElement('a')];
  });

  expect(listIds(canvasDocument)).toEqual(['b']);
});

it('undoes the own stroke and not a later one by someone else', () => {
  const canvasDocument = createDocument();
  canvasDocument.addElement(buildElement('a'));
  canvasDocument.settleChange(buildElement('a'));
  canvasDocument.receiveElement(buildElement('b'));

  canvasDocument.undoChange();

  expect(listIds(canvasDocument)).toEqual(['b']);
});

it('removes an element that the server refused', () => {
  const canvasDocument = createDocument();
  canvasDocument.addElement(buildElement('a'));

  canvasDocument.settleChange(null);

  expect(listIds(canvasDocument)).toEqual([]);
});
