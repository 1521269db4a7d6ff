import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { NativeCamera } from './NativeCamera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

it("gives the view the sensor's shape for a photo, so that nothing is cropped", () => {
  render(<NativeCamera mode="picture" />);

  expect(screen.UNSAFE_getByType(CameraView)).toHaveStyle({ aspectRatio: 3 / 4 });
});
