import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Component } from 'react';

import { pressButton, renderApp, settleApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

/** As on iOS, a recording finishes asynchronously and is rejected if the camera unmounts first. */
function createFakeCamera(uri: string) {
  return class FakeCamera extends Component {
    componentDidMount() {
      this.props.onCameraReady();
    }
    componentWillUnmount() {
      this.recording?.reject(new Error('CameraUnmountedException'));
    }
    recordVideo() {
      return new Promise((resolve, reject) => (this.recording = { resolve, reject }));
    }
    stopRecording() {
      setTimeout(() => this.recording.resolve({ uri, extension: 'mov' }), 100);
    }
    render() {
      return null;
    }
  };
}

let phone: TestPhone;
let uri: string;

beforeEach(async () => {
  phone = await TestPhone.start();
  uri = await phone.device.files.writeTemporaryFile('video.mov', Buffer.from('video'));
  phone.device.Camera = createFakeCamera(uri);
});

async function startRecording() {
  await renderApp(phone.device, '/capture');
  fireEvent.press(screen.getByRole('tab', { name: 'Video' }));
  await pressButton('Start recording');
}

it('saves the recording when another screen covers the camera', async () => {
  await startRecording();

  act(() => router.push('/storage'));
  await settleApp();

  expect(phone.deviceAssets).toMatchObject([{ kind: 'video' }]);
});

it('keeps the screen awake during a recording', async () => {
  const keepScreenAwake = jest.spyOn(phone.device, 'keepScreenAwake');

  await startRecording();

  expect(keepScreenAwake).toHaveBeenCalledTimes(1);
});

it('announces a recovered capture', async () => {
  await renderApp(phone.device);

  await act(() =>
    phone.runtime.recoverCaptures([{ uri, extension: 'mov', createdAt: new Date() }]),
  );

  expect(screen.getByText(/^An interrupted capture was saved/)).toBeOnTheScreen();
});
