import 'react-native-gesture-handler/jestSetup';
import '@/lib/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { deniedPermissions } from './permissions';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
// FlashList renders nothing without native layout measurements.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
// `CanvasKit` exists only in SkiaEnvironment; elsewhere Skia can be imported but cannot draw.
jest.mock('@shopify/react-native-skia', () =>
  require('@shopify/react-native-skia/lib/commonjs/mock').Mock(global.CanvasKit),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-crypto', () => require('./nodeCrypto'));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/London' }],
  getLocales: () => [{ languageTag: 'en-GB', decimalSeparator: '.' }],
}));
jest.mock('expo-camera', () => {
  const { readPermission, requestPermission } = require('./permissions');
  return {
    Camera: {
      getCameraPermissionsAsync: () => readPermission('camera'),
      requestCameraPermissionsAsync: () => requestPermission('camera'),
      getMicrophonePermissionsAsync: () => readPermission('microphone'),
      requestMicrophonePermissionsAsync: () => requestPermission('microphone'),
    },
  };
});
jest.mock('expo-location', () => {
  const { readPermission, requestPermission } = require('./permissions');
  return {
    ...jest.requireActual('expo-location'),
    enableNetworkProviderAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(async () => true),
    getForegroundPermissionsAsync: () => readPermission('location'),
    requestForegroundPermissionsAsync: () => requestPermission('location'),
  };
});
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

beforeEach(async () => {
  jest.useFakeTimers();
  deniedPermissions.clear();
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());
