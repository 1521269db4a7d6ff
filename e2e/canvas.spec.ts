import type { Page } from '@playwright/test';

import { addFolder } from '@/dev/libraryApi';
import { updateAsset } from '@/lib/api/generated';

import { findButton, findText, pressButton } from './support/actions';
import { expect } from './support/fixtures';
import {
  countInkPixels,
  drawStroke,
  findCanvasFrame,
  openTab,
  startDrag,
  test as base,
} from './support/rooms';

async function openEmptyCanvas(page: Page) {
  await openTab(page, 'Canvas');
  await expect(findText(page, 'Draw here')).toBeVisible();
  return page;
}

const test = base.extend<{ author: Page; viewer: Page }>({
  author: async ({ openApp, session }, provide) =>
    provide(await openEmptyCanvas(await openApp('field', session.path))),
  viewer: async ({ openApp, session }, provide) =>
    provide(await openEmptyCanvas(await openApp('analyst', session.path))),
});

test('others see a stroke while it is drawn, then its erasure and the undo', async ({
  author,
  viewer,
}) => {
  await startDrag(author, [320, 300], [60, 300]);
  await expect(findCanvasFrame(viewer).getByText('Freya Murray')).toBeVisible();
  await expect.poll(() => countInkPixels(viewer, 'drafts')).toBeGreaterThan(100);
  await author.mouse.up();
  await expect.poll(() => countInkPixels(viewer)).toBeGreaterThan(100);

  await author.getByRole('radio', { name: 'Eraser' }).click();
  await drawStroke(author, [200, 250], [200, 350]);
  await expect.poll(() => countInkPixels(viewer)).toBe(0);

  await pressButton(author, 'Undo');
  await expect.poll(() => countInkPixels(viewer)).toBeGreaterThan(100);
});

test('text added during an outage arrives afterwards', async ({ author, viewer }) => {
  await author.route('**/canvas/elements', (route) => route.abort(), { times: 1 });

  await author.getByRole('radio', { name: 'Text' }).click();
  await author.mouse.click(100, 300);
  await author.getByRole('textbox', { name: 'Text' }).fill('Crack <b>here</b>');
  await pressButton(author, 'Add');

  await expect.poll(() => countInkPixels(viewer)).toBeGreaterThan(50);
});

test('a drawing is saved to the library as a photo', async ({ bin, author }) => {
  await drawStroke(author, [100, 300], [300, 400]);

  await pressButton(author, 'Save to library');
  await pressButton(author, new RegExp(`^${bin.name}`));

  await expect.poll(bin.listAssets).toMatchObject([{ kind: 'photo', hasPreview: true }]);
});

test('a photo that moves to a private folder leaves the open canvas', async ({
  openApp,
  connectApi,
  bin,
  session,
  viewer,
}) => {
  const field = await connectApi('field');
  const assetId = await bin.addAsset('Abutment');
  const owner = await openApp('field', `/asset/${assetId}`);
  await pressButton(owner, 'To session');
  await pressButton(owner, new RegExp(session.title));
  await openTab(viewer, 'Content');
  await pressButton(viewer, 'Open Abutment on canvas');
  await expect(findButton(viewer, 'Save to library')).toBeEnabled();

  const folderId = await addFolder(field, 'Notes', { parentId: bin.id, visibility: 'private' });
  await updateAsset({ client: field.client, path: { asset_id: assetId }, body: { folderId } });

  await expect(findText(viewer, 'Draw here')).toBeVisible();
});

test('a participant who reconnects gets the strokes drawn meanwhile', async ({
  openApp,
  session,
  author,
}) => {
  const viewer = await openApp('analyst', session.path);
  const link = { isUp: true, socket: null };
  await viewer.routeWebSocket(/canvas\/ws/, (socket) => {
    link.socket = socket;
    return link.isUp ? socket.connectToServer() : socket.close();
  });
  await openEmptyCanvas(viewer);

  link.isUp = false;
  await link.socket.close();
  await expect(findText(viewer, 'Reconnecting…')).toBeVisible();
  await Promise.all([
    author.waitForResponse('**/canvas/elements'),
    drawStroke(author, [100, 300], [300, 400]),
  ]);
  link.isUp = true;

  await expect.poll(() => countInkPixels(viewer)).toBeGreaterThan(100);
});
