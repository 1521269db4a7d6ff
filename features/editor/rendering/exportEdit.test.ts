/** @jest-environment ./testing/SkiaEnvironment.js */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { buildEdit } from '../model/operations';
import { exportEdit } from './exportEdit';
import { createLabelFonts, measureLabel } from './labels';
import { prepareResources } from './renderer';

const SIZE = { width: 400, height: 300 };
const PHOTO_COLOR = [60, 120, 180];
const RED = [255, 0, 0];
const FONT_PATH = 'node_modules/@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf';

const fonts = createLabelFonts(
  Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFileSync(FONT_PATH))),
);

function createPhoto(color) {
  const surface = Skia.Surface.Make(SIZE.width, SIZE.height);
  surface.getCanvas().clear(Skia.Color(color));
  return surface.makeImageSnapshot();
}

function exportOperations(operations, photo = createPhoto(`rgb(${PHOTO_COLOR.join()})`)) {
  const edit = buildEdit(SIZE, operations);
  const jpeg = exportEdit(edit, prepareResources(edit.annotations, photo, fonts));
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg));
}

function readPixel(image, x, y) {
  const info = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  return [...image.readPixels(x, y, info)].slice(0, 3);
}

function approximateColor(color) {
  return color.map((channel) => expect.closeTo(channel, -1));
}

function buildStroke(points, fields = {}) {
  return {
    type: 'stroke',
    id: randomUUID(),
    points: points.map(([x, y]) => ({ x, y })),
    width: 20,
    color: 'red',
    ...fields,
  };
}

it('draws a dot for a stroke of one point', () => {
  const image = exportOperations([buildStroke([[50, 50]])]);

  expect(readPixel(image, 50, 50)).toEqual(approximateColor(RED));
});

it('rounds the corners of a stroke', () => {
  const image = exportOperations([
    buildStroke([
      [0, 200],
      [200, 200],
      [200, 0],
    ]),
  ]);

  expect(readPixel(image, 175, 175)).toEqual(approximateColor(RED));
  expect(readPixel(image, 200, 200)).toEqual(approximateColor(PHOTO_COLOR));
});

it('erases annotations and never the photo', () => {
  const line = buildStroke([
    [0, 100],
    [400, 100],
  ]);
  const eraser = buildStroke(
    [
      [200, 0],
      [200, 300],
    ],
    { color: null },
  );

  const image = exportOperations([line, eraser]);

  expect([
    readPixel(image, 100, 100),
    readPixel(image, 200, 100),
    readPixel(image, 200, 200),
  ]).toEqual([RED, PHOTO_COLOR, PHOTO_COLOR].map(approximateColor));
});

it.each([
  [0, [200, 100], [30, 20]],
  [1, [100, 200], [80, 30]],
  [2, [200, 100], [170, 80]],
  [3, [100, 200], [20, 170]],
])('keeps a mark on its subject through a crop and %i quarter turns', (turnCount, size, [x, y]) => {
  const crop = { type: 'crop', rect: { x: 100, y: 50, width: 200, height: 100 } };
  const turns = Array(turnCount).fill({ type: 'rotate' });

  const image = exportOperations([buildStroke([[130, 70]]), crop, ...turns]);

  expect([image.width(), image.height()]).toEqual(size);
  expect(readPixel(image, x, y)).toEqual(approximateColor(RED));
});

it.each([
  ['brightness', 100, [162, 222, 255]],
  ['brightness', -100, [0, 18, 78]],
  ['contrast', 100, [0, 109, 255]],
  ['contrast', -100, [100, 124, 148]],
  ['saturation', 100, [8, 128, 248]],
  ['saturation', -100, [112, 112, 112]],
])('applies %s %i to the photo and not to its annotations', (name, value, expected) => {
  const image = exportOperations([buildStroke([[50, 50]]), { type: 'adjust', name, value }]);

  expect(readPixel(image, 200, 200)).toEqual(approximateColor(expected));
  expect(readPixel(image, 50, 50)).toEqual(approximateColor(RED));
});

it('draws a scaled label as dark text on its colour', () => {
  const label = {
    type: 'label',
    id: 'label',
    text: 'I',
    color: 'red',
    center: { x: 200, y: 150 },
    size: measureLabel('I', fonts),
    scale: 6,
    quarterTurns: 0,
  };

  const image = exportOperations([label]);

  expect([200, 260, 320].map((x) => readPixel(image, x, 150))).toEqual(
    [[0, 0, 0], RED, PHOTO_COLOR].map(approximateColor),
  );
});

it('exports transparent pixels as white', () => {
  const image = exportOperations([], createPhoto('transparent'));

  expect(readPixel(image, 10, 10)).toEqual([255, 255, 255]);
});
