import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useEffect, useImperativeHandle } from 'react';

import { FakeChannel } from '@/testing/FakeChannel';
import { addFakeRoom } from '@/testing/fakeRoom';
import { deniedPermissions } from '@/testing/permissions';
import { pressButton, renderApp, settleApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;
let channel: FakeChannel;

function FakeCamera({ ref, onCameraReady }) {
  const writeFile = (name) => phone.device.files.writeTemporaryFile(name, Buffer.from(name));
  useEffect(() => onCameraReady(), [onCameraReady]);
  useImperativeHandle(ref, () => ({
    takePhoto: () => writeFile('photo.jpg'),
    recordVideo: async () => ({ uri: await writeFile('video.mp4'), extension: 'mp4' }),
  }));
  return null;
}

beforeEach(async () => {
  phone = await TestPhone.start();
  phone.device.Camera = FakeCamera;
  channel = new FakeChannel(phone.server);
});

async function requestCamera() {
  await pressButton('Send an asset');
  fireEvent.press(screen.getByText('Take a photo or video'));
  await settleApp();
}

async function openCamera() {
  await renderApp(phone.device, `/channels/${channel.id}`);
  await requestCamera();
}

function pickSharedBin() {
  return pressButton(new RegExp(phone.bin.name));
}

function listServerAssets() {
  return [...phone.server.assets.values()].map((asset) => ({
    ...asset,
    visibility: phone.server.folders.get(asset.folderId).visibility,
  }));
}

it.each([
  ['Photo', 'Take photo', 'image/jpeg'],
  ['Video', 'Start recording', 'video/mp4'],
])('sends a shared copy of a capture in %s mode', async (mode, shutterLabel, mime) => {
  await openCamera();
  fireEvent.press(screen.getByRole('tab', { name: mode }));
  await pressButton(shutterLabel);

  await pressButton('Send');
  await pickSharedBin();
  await pressButton('Share');

  expect(listServerAssets()).toMatchObject([
    { mime, visibility: 'private' },
    { mime, visibility: 'shared', id: channel.messages[0].assetId },
  ]);
});

it('sends the capture itself when the member saves it to a shared folder', async () => {
  await openCamera();
  await pressButton('Saving to My captures');
  await pickSharedBin();
  await pressButton('Take photo');

  await pressButton('Send');

  expect(listServerAssets()).toMatchObject([{ id: channel.messages[0].assetId }]);
});

it('keeps the capture private and unsent when the member declines sharing', async () => {
  await openCamera();
  await pressButton('Take photo');
  await pressButton('Send');
  await pickSharedBin();

  await pressButton('Cancel');

  expect(listServerAssets()).toMatchObject([{ visibility: 'private' }]);
  expect(channel.messages).toEqual([]);
});

it('neither uses nor replaces the Library’s last folder', async () => {
  const lastFolderIds = { server: phone.bin.id };
  phone.workspace.preferences.setState({ lastFolderIds });
  await openCamera();

  await pressButton('Take photo');

  expect(listServerAssets()).toMatchObject([{ visibility: 'private' }]);
  expect(phone.workspace.preferences.getState().lastFolderIds).toEqual(lastFolderIds);
});

it('does not take the camera from a live stream', async () => {
  deniedPermissions.add('microphone');
  await renderApp(phone.device, addFakeRoom(phone.server).path);
  await pressButton('Go live');
  await pressButton('Start streaming');
  act(() => router.push(`/channels/${channel.id}`));
  await settleApp();

  await requestCamera();

  expect(screen.getByText('Stop your stream to take a photo or video.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});
