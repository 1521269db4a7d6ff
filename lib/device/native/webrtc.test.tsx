import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const track = { id: 'track', kind: 'audio', enabled: true };
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getUserMedia: (_constraints, onSuccess) => onSuccess('stream', [track]),
  mediaStreamRelease: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
};
NativeModules.WebRTCModule = nativeModule;
jest.spyOn(require('react-native-webrtc').permissions, 'request').mockResolvedValue(true);
const { nativeWebRtc } = require('./webrtc');

it('frees the native track on release', async () => {
  const { release } = await nativeWebRtc.getUserMedia({ audio: true });

  release();

  expect(nativeModule.mediaStreamTrackRelease).toHaveBeenCalledWith('track');
});

it('renders a stream by its native tag', async () => {
  const { media } = await nativeWebRtc.getUserMedia({ audio: true });

  render(<nativeWebRtc.LiveVideo media={media} fit="cover" isMirrored />);

  expect(screen.root.props).toMatchObject({
    streamURL: 'stream',
    objectFit: 'cover',
    mirror: true,
  });
});
