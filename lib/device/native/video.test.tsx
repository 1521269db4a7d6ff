import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { nativeVideo } from './video';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

function mockPlayer(sourceLoadEvent?) {
  const player = {
    addListener: (_, listener) => sourceLoadEvent && listener(sourceLoadEvent),
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

it.each([
  ['video/mp4', 'h264', false, { ios: true, android: true }],
  ['video/quicktime', 'hevc', true, { ios: true, android: false }],
  ['video/webm', 'vp9', false, { ios: false, android: true }],
  ['video/quicktime', 'mjpeg', false, { ios: false, android: false }],
])('knows whether %s with %s and isHdr %s plays', (mime, videoCodec, isHdr, expected) => {
  expect(nativeVideo.canPlayFormat({ mime, videoCodec, isHdr })).toBe(expected[Platform.OS]);
});

it('reads the frame rate and the duration', async () => {
  mockPlayer({ duration: 10, availableVideoTracks: [{ frameRate: 25 }] });

  expect(await nativeVideo.readTiming('file:///video.mp4')).toEqual({
    fps: 25,
    durationSeconds: 10,
  });
});

it('rejects and releases the player when the file never loads', async () => {
  const player = mockPlayer();

  const timing = nativeVideo.readTiming('file:///video.mp4');
  jest.runAllTimers();

  await expect(timing).rejects.toThrow('did not load');
  expect(player.release).toHaveBeenCalled();
});
