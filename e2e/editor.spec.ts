import sharp from 'sharp';

import { downloadOriginal } from '@/lib/api/generated';

import {
  confirmDialog,
  disconnectServer,
  findButton,
  findText,
  findTile,
  importFiles,
  pressButton,
} from './support/actions';
import { expect, test as base } from './support/fixtures';
import { dragAcross, pinchOpen } from './support/gestures';

const test = base.extend({
  readOriginal: async ({ connectApi }, provide) => {
    const { client } = await connectApi('field');
    await provide(async (assetId) => {
      const request = { client, path: { asset_id: assetId }, responseType: 'arraybuffer' };
      return Buffer.from((await downloadOriginal(request)).data);
    });
  },
  /** Waits for the bin's second version and decodes it. */
  readSavedVersion: ({ bin, readOriginal }, provide) =>
    provide(async () => {
      await expect
        .poll(bin.listAssets, { timeout: 90_000 })
        .toMatchObject([{ versionNumber: 2, uploadState: 'done' }]);
      return sharp(await readOriginal((await bin.listAssets())[0].id));
    }),
});

async function generateGreyPhoto({
  width = 2400,
  height = 2400,
  orientation = 1,
  format = 'jpeg',
} = {}) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: '#808080' } })
    .withMetadata({ orientation })
    .toFormat(format)
    .toBuffer();
  return { name: `Wall.${format}`, mimeType: `image/${format}`, buffer };
}

function findCanvas(page) {
  return page.getByRole('img', { name: 'Photo being edited' });
}

function drawVerticalStroke(page, x) {
  return dragAcross(findCanvas(page), [
    [x, 0.4],
    [x, 0.6],
  ]);
}

/** Returns the centre of each red run in the middle row, as a fraction of the width. */
async function findStrokeCenters(image) {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const rowOffset = Math.floor(info.height / 2) * info.width;
  const row = Array.from({ length: info.width }, (_, x) =>
    data[(rowOffset + x) * 3] > 200 ? 'r' : '-',
  );
  return [...row.join('').matchAll(/r+/g)].map(
    (run) => (run.index + run[0].length / 2) / info.width,
  );
}

test('acceptance 4: three strokes, two undos and a redo save two strokes as a new version', async ({
  openApp,
  bin,
  readOriginal,
  readSavedVersion,
}) => {
  const photo = await generateGreyPhoto();
  const assetId = await bin.addAsset('Wall', photo);
  const page = await openApp('field', `/asset/${assetId}`);
  await findButton(page, 'Edit').first().click();

  for (const x of [0.25, 0.5, 0.75]) await drawVerticalStroke(page, x);
  for (const name of ['Undo', 'Undo', 'Redo']) await pressButton(page, name);

  const expected = [expect.closeTo(0.25), expect.closeTo(0.5)];
  await expect
    .poll(async () => findStrokeCenters(sharp(await findCanvas(page).screenshot()).removeAlpha()))
    .toEqual(expected);
  await pressButton(page, 'Save version');
  const version = await readSavedVersion();
  expect(await version.metadata()).toMatchObject({ width: 2400, height: 2400 });
  expect(await findStrokeCenters(version)).toEqual(expected);
  expect((await readOriginal(assetId)).equals(photo.buffer)).toBe(true);
  await expect(findButton(page, /^Original/)).toBeVisible();
});

test('a sideways 48 MP photo is saved upright at full resolution', async ({
  openApp,
  bin,
  readSavedVersion,
}) => {
  const photo = await generateGreyPhoto({ width: 8000, height: 6000, orientation: 6 });
  const page = await openApp('field', `/asset/${await bin.addAsset('Wall', photo)}/edit`);

  await drawVerticalStroke(page, 0.5);
  await pressButton(page, 'Save version');

  const version = await readSavedVersion();
  expect(await version.metadata()).toMatchObject({ width: 6000, height: 8000 });
  expect(await findStrokeCenters(version.resize(600))).toEqual([expect.closeTo(0.5)]);
});

test('a photo that the device cannot decode is cropped and rotated', async ({
  openApp,
  bin,
  readSavedVersion,
}) => {
  const photo = await generateGreyPhoto({ width: 1600, height: 1200, format: 'tiff' });
  const page = await openApp('field', `/asset/${await bin.addAsset('Wall', photo)}/edit`);

  await page.getByRole('radio', { name: 'Crop' }).click();
  await page.getByRole('radio', { name: '3:4' }).click();
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Save version');

  expect(await (await readSavedVersion()).metadata()).toMatchObject({ width: 1200, height: 900 });
});

test('a zoomed stroke drawn offline lands on its subject and uploads later', async ({
  openApp,
  apiUrl,
  bin,
  readSavedVersion,
}) => {
  const page = await openApp('field', bin.path, { hasTouch: true });
  await expect(findText(page, 'No assets yet – capture or import')).toBeVisible();
  const reconnectServer = await disconnectServer(page, apiUrl);
  await importFiles(page, [await generateGreyPhoto()]);
  await findTile(page, 'Wall').click();
  await findButton(page, 'Edit').first().click();

  await pinchOpen(findCanvas(page));
  await drawVerticalStroke(page, 0.1);
  await pressButton(page, 'Save version');
  await expect(findText(page, 'Saved as a new version')).toBeVisible();
  await reconnectServer();

  const centers = await findStrokeCenters(await readSavedVersion());
  expect(centers).toEqual([expect.closeTo(0.43, 1)]);
});

test('a slider drag is one undo step', async ({ openApp, bin }) => {
  const page = await openApp('field', `/asset/${await bin.addAsset('Wall')}/edit`);
  await page.getByRole('radio', { name: 'Adjust' }).click();

  await dragAcross(page.getByRole('slider', { name: 'Brightness' }), [
    [0.5, 0.5],
    [1, 0.5],
  ]);
  await expect(findText(page, '+100')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(findButton(page, 'Undo')).toBeDisabled();
});

test('leaving with an edit asks first', async ({ openApp, bin }) => {
  const page = await openApp('field', `/asset/${await bin.addAsset('Wall')}`);
  await findButton(page, 'Edit').first().click();
  await drawVerticalStroke(page, 0.5);
  await expect(findButton(page, 'Undo')).toBeEnabled();

  await pressButton(page, 'Close');
  await confirmDialog(page, 'Discard');

  await expect(findCanvas(page)).toBeHidden();
});
