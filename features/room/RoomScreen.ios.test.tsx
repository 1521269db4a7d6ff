import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useVideoPlayer } from 'expo-video';
import { ActionSheetIOS } from 'react-native';

import { setAppState } from '@/testing/appState';
import { addFakeRoom } from '@/testing/fakeRoom';
import { dropConnection } from '@/testing/FakeServer';
import { deniedPermissions } from '@/testing/permissions';
import { pressButton, renderApp, settleApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;
let room: ReturnType<typeof addFakeRoom>;

beforeEach(async () => {
  phone = await TestPhone.start();
  room = addFakeRoom(phone.server);
  jest
    .mocked(useVideoPlayer)
    .mockReset()
    .mockReturnValue({ addListener: () => ({ remove() {} }) });
});

async function joinRoom(streamCount = 0) {
  Array.from({ length: streamCount }, () => room.addStream());
  await renderApp(phone.device, room.path);
  if (streamCount === 0) return;
  const nativeEvent = { layout: { width: 360, height: 600 } };
  fireEvent(screen.getAllByRole('button', { name: 'Freya' })[0], 'layout', { nativeEvent });
  await settleApp();
}

async function goLive() {
  await pressButton('Go live');
  await pressButton('Start streaming');
  await settleApp();
}

const listOpenInputs = () => [...phone.device.webRtc.openTracks.keys()].sort();
const listConnections = () => phone.device.webRtc.listOpenConnections();
const countConnections = (kinds) =>
  listConnections().filter((connection) => connection.kinds === kinds).length;
const listSentInputs = () =>
  listConnections().flatMap(({ transceivers }) =>
    transceivers.map(({ sender }) => sender.track?.input),
  );

describe('publishing', () => {
  it('sends the camera and microphone without receiving them back', async () => {
    await joinRoom();

    await goLive();

    expect(listSentInputs()).toEqual(['microphone', 'environment']);
  });

  it('flips the camera on the same connection', async () => {
    await joinRoom();
    await goLive();
    const [connection] = listConnections();

    await pressButton('My stream');
    await pressButton('Flip camera');

    expect(connection.connectionState).toBe('connected');
    expect(listSentInputs()).toEqual(['microphone', 'user']);
    expect(listOpenInputs()).toEqual(['microphone', 'user']);
  });

  it('mutes the track and tells the server', async () => {
    await joinRoom();
    await pressButton('Speak');

    await pressButton('Mute');

    expect(phone.device.webRtc.openTracks.get('microphone').enabled).toBe(false);
    expect(room.streams).toMatchObject([{ hasVideo: false, isMuted: true }]);
  });

  it('streams without sound when the microphone is denied', async () => {
    deniedPermissions.add('microphone');
    await joinRoom();

    await goLive();

    expect(listSentInputs()).toEqual(['environment']);
  });

  it.each([
    ['stops', () => pressButton('My stream').then(() => pressButton('Stop streaming'))],
    ['leaves', () => pressButton('Leave').then(() => pressButton('Stop and leave'))],
    ['is stopped by a host', () => act(async () => room.endStream(room.streams[0]))],
  ])('releases the camera and microphone when the member %s', async (_, stopPublishing) => {
    await joinRoom();
    await goLive();

    await stopPublishing();
    await settleApp();

    expect([listOpenInputs(), listConnections()]).toEqual([[], []]);
    expect(room.streams[0].state).toBe('stopped');
  });

  it('releases the microphone when the member stops from the tile’s menu offline', async () => {
    await joinRoom();
    await pressButton('Speak');
    await act(() => phone.setOnline(false));
    jest
      .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
      .mockImplementationOnce(({ options }, onSelect) => onSelect(options.indexOf('Stop stream')));

    await pressButton('Options for You');

    expect(listOpenInputs()).toEqual([]);
  });

  it('tells the server of an unmute whose first request is lost', async () => {
    await joinRoom();
    await pressButton('Speak');
    await pressButton('Mute');
    phone.server.intercept = (request, forward) => {
      if (request.method !== 'PATCH') return forward();
      phone.server.setReachable(true);
      return dropConnection();
    };

    await pressButton('Unmute');
    await settleApp(2000);

    expect(room.streams[0].isMuted).toBe(false);
  });

  it('shares no location while speaking after a preview with location is closed', async () => {
    await joinRoom();
    await pressButton('Speak');
    await pressButton('Go live');
    fireEvent.press(screen.getByRole('switch', { name: 'Share my location' }));
    await settleApp();

    await pressButton('Close');

    expect(room.streams[0].withLocation).toBe(false);
    expect(phone.device.location.listeners.size).toBe(0);
  });

  it('shares the location of a video stream', async () => {
    await joinRoom();
    await pressButton('Go live');
    fireEvent.press(screen.getByRole('switch', { name: 'Share my location' }));
    await settleApp();

    await pressButton('Start streaming');

    expect(room.streams[0].withLocation).toBe(true);
    expect(phone.device.location.listeners.size).toBe(1);
  });

  it.each([
    ['in a room', () => joinRoom().then(() => pressButton('Go live'))],
    ['outside a room', () => renderApp(phone.device, '/go-live')],
  ])('releases the camera when another screen covers the preview %s', async (_, openPreview) => {
    await openPreview();
    expect(listOpenInputs()).toEqual(['environment']);

    act(() => router.push('/my-tasks'));
    await settleApp();

    expect(listOpenInputs()).toEqual([]);
  });

  it('pauses and releases its inputs in the background', async () => {
    await joinRoom();
    await goLive();

    await setAppState('background');
    await settleApp();

    expect(room.streams[0].isPaused).toBe(true);
    expect(listOpenInputs()).toEqual([]);
  });

  it('resumes in the foreground', async () => {
    await joinRoom();
    await goLive();
    await setAppState('background');
    await settleApp();

    await setAppState('active');
    await settleApp();

    expect(room.streams[0].isPaused).toBe(false);
    expect(listSentInputs()).toEqual(['microphone', 'environment']);
  });

  it.each([
    ['the network changes', () => phone.device.network.setCellular(true)],
    ['the connection fails', () => listConnections()[0].setState('failed')],
  ])('reconnects when %s', async (_, interruptLink) => {
    await joinRoom();
    await goLive();
    const [connection] = listConnections();

    act(interruptLink);
    await settleApp();

    expect(connection.connectionState).toBe('closed');
    expect(listSentInputs()).toEqual(['microphone', 'environment']);
  });
});

describe('watching', () => {
  it('hears all of 16 streams but receives video only for the visible tiles', async () => {
    await joinRoom(16);

    expect([countConnections('audio'), countConnections('video')]).toEqual([16, 8]);
  });

  it('keeps only the sound on another tab', async () => {
    await joinRoom(1);

    fireEvent.press(screen.getByRole('tab', { name: 'Content' }));
    await settleApp();

    expect([countConnections('audio'), countConnections('video')]).toEqual([1, 0]);
  });

  it('keeps only the sound in the background', async () => {
    await joinRoom(1);

    await setAppState('background');

    expect([countConnections('audio'), countConnections('video')]).toEqual([1, 0]);
  });

  it.each([
    [{ state: 'starting' }, 'Connecting…'],
    [{ isReconnecting: true }, 'Reconnecting…'],
    [{ isPaused: true }, 'Paused'],
    [{ isMuted: true }, 'Muted'],
    [{ endedAt: '2999-01-01T00:00:00Z' }, 'Stream ended'],
  ])('labels a stream with %j as %s', async (changes, label) => {
    await joinRoom(1);

    await act(async () => room.updateStream(room.streams[0], changes));
    await settleApp();

    expect(screen.getByRole('button', { name: `Freya · ${label}` })).toBeVisible();
  });

  it.each([{ isBlocked: true }, { lossPercent: 30 }])(
    'falls back to HLS with %j',
    async (conditions) => {
      Object.assign(phone.device.webRtc.conditions, conditions);
      await joinRoom(1);

      await settleApp(20_000);

      expect(jest.mocked(useVideoPlayer).mock.lastCall[0].uri).toBe(room.streams[0].playbackUrl);
      expect(listConnections()).toEqual([]);
    },
  );

  it('keeps only the sound of HLS on another tab', async () => {
    await joinRoom(1);
    phone.device.webRtc.conditions.lossPercent = 30;
    await settleApp(10_000);

    fireEvent.press(screen.getByRole('tab', { name: 'Content' }));

    expect(jest.mocked(useVideoPlayer).mock.lastCall[0].uri).toBe(room.streams[0].audioPlaybackUrl);
  });

  it('falls back to sound only while publishing', async () => {
    await joinRoom(1);
    await goLive();

    phone.device.webRtc.conditions.lossPercent = 30;
    await settleApp(10_000);

    expect(screen.getByText('Sound only')).toBeVisible();
    expect(useVideoPlayer).not.toHaveBeenCalled();
  });
});

describe('the Sound switch', () => {
  async function toggleSound() {
    fireEvent.press(screen.getByRole('switch', { name: /Sound/ }));
    await settleApp();
  }

  it('closes the audio connections and keeps the video', async () => {
    await joinRoom(2);

    await toggleSound();

    expect([countConnections('audio'), countConnections('video')]).toEqual([0, 2]);
  });

  it('reopens the audio connections when turned on again', async () => {
    await joinRoom(2);
    await toggleSound();

    await toggleSound();

    expect(countConnections('audio')).toBe(2);
  });

  it('mutes a running HLS player', async () => {
    phone.device.webRtc.conditions.isBlocked = true;
    await joinRoom(1);
    await settleApp(20_000);
    const player = jest.mocked(useVideoPlayer).mock.results.at(-1).value;
    const wasMuted = player.muted;

    await toggleSound();

    expect([wasMuted, player.muted]).toEqual([false, true]);
  });

  it('leaves the member’s microphone on', async () => {
    await joinRoom();
    await pressButton('Speak');

    await toggleSound();

    expect(listSentInputs()).toEqual(['microphone']);
    expect(phone.device.webRtc.openTracks.get('microphone').enabled).toBe(true);
  });
});
