import { Directory, File } from 'expo-file-system';

import { listCameraFiles } from './cameraFiles';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));

it('lists nothing before the first capture', () => {
  Directory.mockReturnValue({ exists: false });

  expect(listCameraFiles()).toEqual([]);
});

it('lists a file under the URI that the camera reports', () => {
  const list = () => [{ name: 'a.mov', uri: 'file:///private/var/Camera/a.mov' }];
  Directory.mockReturnValue({ exists: true, uri: 'file:///var/Camera/', list });
  File.mockImplementation(({ uri }, name) => ({
    uri: uri + name,
    extension: '.mov',
    creationTime: 1000,
  }));

  expect(listCameraFiles()).toEqual([
    { uri: 'file:///var/Camera/a.mov', extension: 'mov', createdAt: new Date(1000) },
  ]);
});
