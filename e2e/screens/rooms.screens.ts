import { chooseMenuItem, findButton, findText, pressButton } from '../support/actions';
import { expect } from '../support/fixtures';
import {
  countInkPixels,
  goLiveInRoom,
  listPlayingVideos,
  openTab,
  showIllustrationToCamera,
  test,
} from '../support/rooms';
import { captureScreen } from '../support/screenshots';

const STREAMING_TIMEOUT = { timeout: 90_000 };

test('live room', async ({ openApp }) => {
  test.slow();
  const publishers = [];
  for (const [login, illustration] of [
    ['field', 'bridge-3'],
    ['field2', 'bridge-1'],
    ['host2', 'power-line-2'],
  ] as const) {
    const publisher = await openApp(login, '/sessions', { deviceScaleFactor: 1 });
    await showIllustrationToCamera(publisher, illustration);
    await pressButton(publisher, 'Join River crossing inspection');
    await expect(findButton(publisher, 'Leave')).toBeVisible();
    await goLiveInRoom(publisher);
    await openTab(publisher, 'Content');
    publishers.push(publisher);
  }
  await pressButton(publishers[1], 'Mute');
  await captureScreen(publishers[1], 'room-field-member');

  const page = await openApp('host', '/sessions');
  await expect(findText(page, '3 streams')).toBeVisible(STREAMING_TIMEOUT);
  await captureScreen(page, 'sessions');

  await pressButton(page, 'Join River crossing inspection');
  await expect.poll(() => listPlayingVideos(page), STREAMING_TIMEOUT).toHaveLength(3);
  await captureScreen(page, 'room-video');
  await pressButton(page, 'Mei Lindqvist');
  await captureScreen(page, 'room-enlarged');
  await pressButton(page, 'Participants');
  await captureScreen(page, 'room-participants');
  await pressButton(page, 'Close');

  for (const publisher of publishers) {
    await pressButton(publisher, 'My stream');
    await pressButton(publisher, 'Stop streaming');
  }
  await expect(findText(page, 'Stream ended').first()).toBeVisible();
  await captureScreen(page, 'room-stream-ended');

  await openTab(page, 'Canvas');
  await expect.poll(() => countInkPixels(page)).toBeGreaterThan(0);
  await captureScreen(page, 'room-canvas');
  for (const tab of ['Content', 'Chat']) {
    await openTab(page, tab);
    await captureScreen(page, `room-${tab.toLowerCase()}`);
  }
});

test('scheduling', async ({ openApp }) => {
  const page = await openApp('host', '/sessions');
  await pressButton(page, /Weekly site briefing/);
  await expect(findButton(page, 'Start session')).toBeVisible();
  await captureScreen(page, 'room-scheduled');

  await pressButton(page, 'Back');
  await pressButton(page, 'Create');
  await page.getByRole('textbox', { name: 'Title' }).fill('Gearbox borescope review');
  await page.getByRole('switch', { name: 'Start now' }).click();
  await captureScreen(page, 'session-form');
});

test('going live alone', async ({ openApp }) => {
  const page = await openApp('field', '/go-live', { permissions: ['camera', 'microphone'] });
  await expect(findButton(page, 'Start streaming')).toBeEnabled();
  await captureScreen(page, 'go-live');

  await pressButton(page, 'Start streaming');
  const viewer = await openApp('analyst', '/sessions');
  await pressButton(viewer, /Not being recorded/);
  await expect.poll(() => listPlayingVideos(viewer), STREAMING_TIMEOUT).toHaveLength(1);
  await captureScreen(page, 'go-live-streaming');
  await captureScreen(viewer, 'stream');
  await pressButton(page, 'Stop streaming');
  await expect(findText(viewer, 'Stream ended')).toBeVisible();

  const denied = await openApp('field', '/go-live', { permissions: [] });
  await expect(findButton(denied, 'Open settings')).toBeVisible();
  await captureScreen(denied, 'go-live-denied');
});

test('recording', async ({ openApp, session }) => {
  const page = await openApp('host', session.path);
  await pressButton(page, 'Record');
  await pressButton(page, 'Go live');
  await page.getByRole('switch', { name: 'Share my location' }).click();
  await pressButton(page, 'Start streaming');
  await expect(findButton(page, 'You')).toBeVisible();
  await captureScreen(page, 'room-recording');

  await pressButton(page, 'Leave');
  await chooseMenuItem(page, 'End for everyone');
  await pressButton(page, 'End session');
  await expect(findButton(page, /^Sam Hartley: .* 0:\d\d/)).toBeVisible(STREAMING_TIMEOUT);
  await captureScreen(page, 'session-recordings');

  await pressButton(page, /^Sam Hartley: /);
  await pressButton(page, 'Replay route');
  await findText(page, 'The pin follows').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recording-route');
});
