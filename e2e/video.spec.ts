import sharp from 'sharp';

import { encodeVideo } from '@/dev/demo-data/media';
import { waitUntilTranscoded } from '@/dev/libraryApi';

import {
  confirmDialog,
  findButton,
  findText,
  findTile,
  importFiles,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { dragAcross } from './support/gestures';

const FRAME_COUNT = 300;
const NUMBER_BIT_COUNT = 10;

/** 10 s at 30 fps, with sound. Each frame shows its index as binary stripes. */
function generateNumberedVideo(codec = 'libx264') {
  const stripes = "geq=lum='255*mod(floor(N/pow(2,floor(X/16))),2)':cb=128:cr=128";
  return encodeVideo('Numbers', [
    ...['-f', 'lavfi', '-i', `color=size=${NUMBER_BIT_COUNT * 16}x32:rate=30,${stripes}`],
    ...['-f', 'lavfi', '-i', 'sine', '-t', '10', '-c:v', codec],
  ]);
}

async function readShownFrame(page) {
  const screenshot = sharp(await page.locator('video').screenshot());
  const { width, height } = await screenshot.metadata();
  const row = await screenshot
    .extract({ left: 0, top: Math.floor(height / 2), width, height: 1 })
    .greyscale()
    .raw()
    .toBuffer();
  const stripeLumas = Array.from(
    { length: NUMBER_BIT_COUNT },
    (_, bit) => row[Math.floor(((bit + 0.5) * width) / NUMBER_BIT_COUNT)],
  );
  return stripeLumas.reduce((sum, luma, bit) => sum + (luma > 127 ? 2 ** bit : 0), 0);
}

function findFilmstrip(page) {
  return page.getByRole('slider', { name: 'Position in the video' });
}

function findTrack(page) {
  return findFilmstrip(page).locator('> div');
}

async function readFrameNumber(page) {
  return Number(await findFilmstrip(page).getAttribute('aria-valuenow'));
}

async function scrubToFrame(page, frame) {
  await dragAcross(findTrack(page), [
    [0.6, 0.5],
    [(frame + 0.5) / FRAME_COUNT, 0.5],
  ]);
  await expect(findText(page, `Frame ${frame} of ${FRAME_COUNT}`)).toBeVisible();
}

async function markRange(page, inFrame, outFrame) {
  await scrubToFrame(page, inFrame);
  await pressButton(page, /^Mark in/);
  await scrubToFrame(page, outFrame);
  await pressButton(page, /^Mark out/);
}

async function saveClip(page, title) {
  await pressButton(page, 'Save clip');
  await page.getByRole('textbox', { name: 'Name' }).fill(title);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** Resolves with the position to which the video next jumps back. */
function waitForLoop(page) {
  return page.locator('video').evaluate(
    (video: HTMLVideoElement) =>
      new Promise((resolve) => {
        video.addEventListener(
          'seeking',
          () => video.played.length > 0 && resolve(video.currentTime),
        );
      }),
  );
}

test('acceptance 5: frames 30 to 90 of a 30 fps video save as a 2-second clip', async ({
  openApp,
  bin,
}) => {
  const sourceAssetId = await bin.addAsset('Numbers', await generateNumberedVideo());
  const page = await openApp('analyst', `/asset/${sourceAssetId}`);
  await pressButton(page, 'Make clip');

  await markRange(page, 30, 90);
  await saveClip(page, 'Two seconds');

  await expect.poll(bin.listAssets).toContainEqual(
    expect.objectContaining({
      kind: 'clip',
      processingState: 'done',
      durationMs: 2000,
      sourceAssetId,
      inFrame: 30,
      outFrame: 90,
    }),
  );
  await pressButton(page, /^Numbers.*Frames 30 to 90/);
  await expect(page).toHaveURL(`/asset/${sourceAssetId}`);
});

for (const [source, codec] of [
  ['the original', 'libx264'],
  ['HLS', 'mpeg4'],
]) {
  test(`stepping through ${source} shows the numbered frame`, async ({ openApp, bin }) => {
    const assetId = await bin.addAsset('Numbers', await generateNumberedVideo(codec));
    const page = await openApp('analyst', `/asset/${assetId}/clip`);
    await scrubToFrame(page, 119);

    for (const [button, expected] of [
      ['Next frame', 120],
      ['Next frame', 121],
      ['Previous frame', 120],
    ]) {
      await pressButton(page, button);
      await expect.poll(() => readShownFrame(page)).toBe(expected);
    }
    await page.mouse.down();
    await expect.poll(() => readFrameNumber(page)).toBeLessThan(115);
    await page.mouse.up();

    await expect
      .poll(async () => (await readShownFrame(page)) - (await readFrameNumber(page)))
      .toBe(0);
  });
}

test('an empty range is refused with the reason', async ({ openApp, bin }) => {
  const assetId = await bin.addAsset('Numbers', await generateNumberedVideo());
  const page = await openApp('analyst', `/asset/${assetId}/clip`);

  await markRange(page, 60, 60);

  await expect(findText(page, 'The out point must be later than the in point.')).toBeVisible();
  await expect(findButton(page, 'Save clip')).toBeDisabled();
});

test('dragging the in handle changes the range that plays', async ({ openApp, bin }) => {
  const assetId = await bin.addAsset('Numbers', await generateNumberedVideo());
  const page = await openApp('analyst', `/asset/${assetId}/clip`);
  await markRange(page, 60, 60);

  await dragAcross(findTrack(page), [
    [55 / FRAME_COUNT, 0.5],
    [40.5 / FRAME_COUNT, 0.5],
  ]);

  await expect(findText(page, '0.500 s · 15 frames')).toBeVisible();
  await pressButton(page, 'Play');
  expect(await waitForLoop(page)).toBeCloseTo(1.5);
});

test('a clip of a local video plays its range and is cut when it moves to the server', async ({
  openApp,
  bin,
}) => {
  const page = await openApp('field');
  await page.getByRole('tab', { name: 'Local' }).click();
  await importFiles(page, [await generateNumberedVideo()]);
  await findTile(page, 'Numbers').click();
  await pressButton(page, 'Make clip');
  await markRange(page, 31, 47);
  await saveClip(page, 'Local clip');
  await pressButton(page, 'Play');
  expect(await waitForLoop(page)).toBeCloseTo(31 / 30);
  await pressButton(page, 'Close');

  await pressButton(page, 'Move');
  await page.getByRole('dialog').getByRole('tab', { name: 'Server' }).click();
  await pressButton(page, new RegExp(`^${bin.name}`));
  await confirmDialog(page, 'Share');
  await expect(page.getByRole('alertdialog')).toContainText(/full video \(\d+ KB\)/);
  await confirmDialog(page, 'Upload');

  await expect
    .poll(bin.listAssets)
    .toMatchObject([{ title: 'Local clip', inFrame: 31, outFrame: 47, processingState: 'done' }]);
});

test('playback switches to a lower rendition when bandwidth drops', async ({
  openApp,
  connectApi,
  bin,
}) => {
  const video = await encodeVideo('Noise', [
    ...['-f', 'lavfi', '-i', 'color=gray:size=180x180:rate=2:duration=70,noise=alls=100:allf=t'],
    ...['-s', '720x720', '-preset', 'ultrafast', '-crf', '30'],
  ]);
  const assetId = await bin.addAsset('Noise', video);
  await waitUntilTranscoded(await connectApi('field'), assetId);
  const page = await openApp('field', `/asset/${assetId}/viewer`);
  const player = page.locator('video');
  await expect(player).toHaveJSProperty('videoHeight', 720, { timeout: 45_000 });

  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 20,
    downloadThroughput: 120_000,
    uploadThroughput: -1,
  });

  // Drains the buffered high rendition sooner.
  await player.evaluate((element: HTMLVideoElement) => (element.playbackRate = 4));

  await expect(player).toHaveJSProperty('videoHeight', 360, { timeout: 60_000 });
});

test('a damaged video shows the reason and Retry', async ({ openApp, bin }) => {
  const file = { name: 'damaged.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(64, 1) };
  const page = await openApp('field', `/asset/${await bin.addAsset('Damaged', file)}`);
  await expect(findText(page, /^This file is damaged/)).toBeVisible();

  const response = page.waitForResponse('**/processing/retry');
  await pressButton(page, 'Retry');

  expect((await response).status()).toBe(204);
});
