import { execFileSync } from 'node:child_process';

import { listRecordings, listStreams } from '@/lib/api/generated';

import {
  chooseMenuItem,
  confirmDialog,
  createUniqueName,
  disconnectServer,
  findButton,
  findText,
  pressButton,
} from './support/actions';
import { expect } from './support/fixtures';
import {
  countInkPixels,
  drawStroke,
  getColorName,
  goLiveInRoom,
  listPlayingVideos,
  observePeerConnection,
  openTab,
  showColorToCamera,
  test,
} from './support/rooms';

const TRANSCODE_TIMEOUT = { timeout: 90_000 };
const UNSPECIFIED_ADDRESSES = ['0.0.0.0', '::'];

function decodeMedia(input: Buffer, outputArguments: string[]) {
  return execFileSync('ffmpeg', ['-v', 'error', '-i', '-', ...outputArguments, '-'], {
    input,
    maxBuffer: Infinity,
  });
}

/** Returns each combination of the left and right halves' colours that the video shows. */
function listGridColors(video: Buffer) {
  const frames = decodeMedia(video, [
    '-vf',
    'scale=2:1:flags=neighbor+full_chroma_int',
    '-pix_fmt',
    'rgb24',
    '-f',
    'rawvideo',
  ]);
  return Array.from({ length: frames.length / 6 }, (_, index) =>
    [getColorName(frames, index * 6), getColorName(frames, index * 6 + 3)].sort().join('+'),
  );
}

function measurePeakAmplitude(video: Buffer) {
  return decodeMedia(video, ['-f', 'u8']).reduce(
    (peak, sample) => Math.max(peak, Math.abs(sample - 128) / 128),
    0,
  );
}

test('a viewer sees two publishers over WHEP and HLS, shares a canvas and records them', async ({
  openApp,
  connectApi,
  apiUrl,
  session,
}) => {
  test.slow();
  const { client, headers } = await connectApi('host');
  const [first, second, viewer] = await Promise.all(
    (['field', 'field2', 'host'] as const).map((login) => openApp(login, session.path)),
  );

  await test.step('WHEP', async () => {
    await showColorToCamera(first, 'red');
    await showColorToCamera(second, 'blue');
    await Promise.all([first, second].map(goLiveInRoom));
    await expect.poll(() => listPlayingVideos(viewer)).toEqual(['webrtc:blue', 'webrtc:red']);
    await expect.poll(() => listPlayingVideos(first)).toEqual(['webrtc:blue', 'webrtc:red']);
  });

  await test.step('HLS while recording', async () => {
    await pressButton(viewer, 'Record');
    await expect(findText(first, /^REC/)).toBeVisible();
    for (const name of ['Freya Murray', 'Tomás Okafor']) {
      await pressButton(viewer, `Options for ${name}`);
      await chooseMenuItem(viewer, 'Adapt to a slow connection');
      await expect(findButton(viewer, name)).toContainText('Delayed');
    }
    await expect
      .poll(() => listPlayingVideos(viewer), TRANSCODE_TIMEOUT)
      .toEqual(['hls:blue', 'hls:red']);
    await pressButton(viewer, 'Stop rec');
  });

  await test.step('canvas', async () => {
    await Promise.all([first, viewer].map((page) => openTab(page, 'Canvas')));
    await expect(findText(first, 'Draw here')).toBeVisible();
    await drawStroke(first, [100, 300], [300, 400]);
    await expect.poll(() => countInkPixels(viewer)).toBeGreaterThan(100);
  });

  await test.step('ending stops the streams', async () => {
    await pressButton(viewer, 'Leave');
    await chooseMenuItem(viewer, 'End for everyone');
    await confirmDialog(viewer, 'End session');
    await expect(findText(second, 'Your stream has ended.')).toBeVisible();
  });

  await test.step('composite', async () => {
    await openTab(viewer, 'Recordings');
    await expect(viewer.getByRole('button', { name: session.title })).toHaveCount(
      3,
      TRANSCODE_TIMEOUT,
    );
    const { data } = await listRecordings({ client, path: { session_id: session.id } });
    const response = await fetch(`${apiUrl}/assets/${data.items[0].assets[0].id}/file`, {
      headers,
    });
    const composite = Buffer.from(await response.arrayBuffer());
    expect(listGridColors(composite)).toContain('blue+red');
    expect(measurePeakAmplitude(composite)).toBeGreaterThan(0.05);
  });
});

test('acceptance 10: streaming works without the location permission', async ({
  openApp,
  connectApi,
}) => {
  const { client, userId } = await connectApi('analyst');
  const page = await openApp('analyst', '/go-live', { permissions: ['camera', 'microphone'] });
  const toggle = page.getByRole('switch', { name: 'Share my location' });
  async function getStreamState() {
    return (await listStreams({ client })).data.items.findLast((stream) => stream.userId === userId)
      ?.state;
  }

  await pressButton(page, 'Start streaming');

  await expect(toggle).toBeDisabled();
  await expect(toggle).not.toBeChecked();
  await expect(findText(page, 'Location access is off')).toBeVisible();
  await expect.poll(getStreamState).toBe('live');
  await pressButton(page, 'Stop streaming');
  await expect.poll(getStreamState).toBe('stopped');
});

test('acceptance 12: a second recording is refused', async ({ openApp, session }) => {
  const [first, second] = [
    await openApp('host', session.path),
    await openApp('host2', session.path),
  ];
  // The first host's request overtakes the second's.
  await second.route('**/recording', async (route) => {
    await pressButton(first, 'Record');
    await expect(findButton(first, 'Stop rec')).toBeVisible();
    await route.continue();
  });

  await pressButton(second, 'Record');

  await expect(findText(second, 'Recording already running')).toBeVisible();
});

test('a voice is heard over loopback on another tab, and again after an outage', async ({
  openApp,
  apiUrl,
  session,
}) => {
  const speaker = await openApp('field', session.path);
  const listener = await openApp('analyst', session.path);
  const [uplink, downlink] = await Promise.all([speaker, listener].map(observePeerConnection));
  await pressButton(speaker, 'Speak');
  await expect.poll(downlink.isAudible).toBe(true);

  const reconnectServer = await disconnectServer(speaker, apiUrl);
  await uplink.closeConnection();
  await expect(findButton(listener, 'Freya Murray · Reconnecting…')).toBeVisible();
  await expect.poll(downlink.isAudible).toBe(false);
  await openTab(listener, 'Chat');
  await reconnectServer();

  await expect.poll(downlink.isAudible).toBe(true);
  const addresses = (await downlink.readStats())
    .flatMap((entry) => entry.address || [])
    .filter((address) => !UNSPECIFIED_ADDRESSES.includes(address));
  expect(new Set(addresses)).toEqual(new Set(['127.0.0.1']));
});

test('a host schedules, renames and cancels a session', async ({ openApp }) => {
  const [title, newTitle] = [createUniqueName('Briefing'), createUniqueName('Debrief')];
  const page = await openApp('host', '/sessions');

  await pressButton(page, 'Create');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('switch', { name: 'Start now' }).click();
  await pressButton(page, 'Schedule session');
  await pressButton(page, new RegExp(title));
  await pressButton(page, 'Participants');
  await pressButton(page, 'Edit session');
  await page.getByRole('dialog', { name: 'Edit session' }).getByRole('textbox').fill(newTitle);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: newTitle })).toBeVisible();
  await pressButton(page, 'Participants');
  await pressButton(page, 'Cancel session');
  await confirmDialog(page, 'Cancel session');

  await expect(findText(page, 'Weekly site briefing')).toBeVisible();
  await expect(findText(page, newTitle)).toBeHidden();
});

test('offline, Sessions shows cached data', async ({ openApp, apiUrl }) => {
  const page = await openApp('field', '/sessions');
  await expect(findText(page, 'Weekly site briefing')).toBeVisible();

  await disconnectServer(page, apiUrl);
  await pressButton(page, /Weekly site briefing/);
  await pressButton(page, 'Back');

  await expect(findText(page, 'Offline – showing cached data')).toBeVisible();
  await expect(findText(page, 'Weekly site briefing')).toBeVisible();
});
