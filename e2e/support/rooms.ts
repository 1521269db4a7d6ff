import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { readIllustration } from '@/dev/demo-data/media';
import { startNewSession } from '@/dev/sessionApi';
import { endSession, type SessionRead } from '@/lib/api/generated';

import { createUniqueName, findButton, pressButton } from './actions';
import { expect, test as base } from './fixtures';

export const test = base.extend<{ session: SessionRead & { path: string } }>({
  /** A live session of `host`, ended after the test. */
  async session({ connectApi }, provide) {
    const host = await connectApi('host');
    const session = await startNewSession(host, createUniqueName('Survey'));
    await provide({ ...session, path: `/sessions/${session.id}` });
    await endSession({ client: host.client, path: { session_id: session.id } });
  },
});

/** Gives this page a camera of its own that shows `imageUrl`. All pages share Chromium's fake one. */
function replaceCamera(page: Page, imageUrl: string, width: number) {
  return page.evaluate(
    async ({ imageUrl, width }) => {
      const image = Object.assign(new Image(), { src: imageUrl });
      await image.decode();
      const height = (width * image.height) / image.width;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0, width, height), 100);
      const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      navigator.mediaDevices.getUserMedia = async (constraints) =>
        constraints.video ? canvas.captureStream() : getUserMedia(constraints);
    },
    { imageUrl, width },
  );
}

export function showColorToCamera(page: Page, color: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="32" height="12" style="background:${color}"/>`;
  return replaceCamera(page, `data:image/svg+xml,${svg}`, 320);
}

export async function showIllustrationToCamera(page: Page, name: string) {
  const { buffer } = await readIllustration(name);
  await replaceCamera(page, `data:image/jpeg;base64,${buffer.toString('base64')}`, 720);
}

export async function goLiveInRoom(page: Page) {
  await pressButton(page, 'Go live');
  await pressButton(page, 'Start streaming');
  await expect(findButton(page, 'My stream')).toBeVisible();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Names the primary colour of the RGB pixel at `offset`. */
export function getColorName(pixels: Buffer, offset = 0) {
  return ['red', 'green', 'blue'].find((_, channel) => pixels[offset + channel] > 200);
}

/** Returns the transport and the on-screen colour of each playing video, such as `hls:red`. */
export async function listPlayingVideos(page: Page) {
  const videos = await page.locator('video').evaluateAll((elements: HTMLVideoElement[]) =>
    elements
      .filter((video) => video.currentTime > 0 && !video.paused)
      .map((video) => {
        const { x, y, width, height } = video.getBoundingClientRect();
        const centre = { left: Math.round(x + width / 2), top: Math.round(y + height / 2) };
        return { transport: video.srcObject ? 'webrtc' : 'hls', centre };
      }),
  );
  const screenshot = await page.screenshot({ scale: 'css' });
  const descriptions = videos.map(async ({ transport, centre }) => {
    const pixel = sharp(screenshot).extract({ ...centre, width: 1, height: 1 });
    return `${transport}:${getColorName(await pixel.raw().toBuffer())}`;
  });
  return (await Promise.all(descriptions)).sort();
}

export function findCanvasFrame(page: Page) {
  return page.getByTitle('Shared canvas').contentFrame();
}

/** Counts the pixels in the default ink colour, on the layer of stored elements or of drafts. */
export function countInkPixels(page: Page, layer: 'elements' | 'drafts' = 'elements') {
  return findCanvasFrame(page)
    .locator('canvas')
    .nth(layer === 'elements' ? 0 : 1)
    .evaluate((canvas: HTMLCanvasElement) => {
      const { data } = canvas
        .getContext('2d')
        .getImageData(0, 0, canvas.width || 1, canvas.height || 1);
      return new Uint32Array(data.buffer).filter((pixel) => pixel === 0xff5ce4ff).length;
    });
}

/** Drags without releasing the pointer. */
export async function startDrag(page: Page, from: [number, number], to: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
}

export async function drawStroke(page: Page, from: [number, number], to: [number, number]) {
  await startDrag(page, from, to);
  await page.mouse.up();
}

/** Gives access to the newest peer connection that the page opens from now on. */
export async function observePeerConnection(page: Page) {
  const connections = await page.evaluateHandle(() => {
    const opened: RTCPeerConnection[] = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        opened.unshift(this);
      }
    };
    return opened;
  });
  const readStats = () =>
    connections.evaluate(async ([newest]) => [...((await newest?.getStats())?.values() ?? [])]);
  return {
    readStats,
    isAudible: async () => (await readStats()).some((entry) => entry.totalAudioEnergy > 0.001),
    closeConnection: () =>
      connections.evaluate(([newest]) => {
        newest.close();
        newest.dispatchEvent(new Event('connectionstatechange'));
      }),
  };
}
