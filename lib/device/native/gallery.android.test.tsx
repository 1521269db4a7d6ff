import { Platform } from 'react-native';

import { nativeGallery } from './gallery';

jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: async () => ({ granted: false }),
}));

it.each([
  { apiLevel: 29, mode: 'write', expected: false },
  { apiLevel: 30, mode: 'write', expected: true },
  { apiLevel: 30, mode: 'read', expected: false },
])(
  'answers $expected for $mode access without a permission at API level $apiLevel',
  async ({ apiLevel, mode, expected }) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    expect(await nativeGallery.requestAccess(mode)).toBe(expected);
  },
);
