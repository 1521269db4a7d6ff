import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.fieldroom';
const LIGHT_BACKGROUND = '#FFFCF5';
const DARK_BACKGROUND = '#1C1C1E';

const calendarPermission = 'Fieldroom adds the events that you choose to your calendar.';
const cameraPermission = 'Fieldroom uses the camera to capture photos and videos and to go live.';
const microphonePermission = 'Fieldroom uses the microphone for videos and live sessions.';
const photosPermission = 'Fieldroom imports the photos and videos that you choose.';

const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Fieldroom',
  slug: 'fieldroom',
  scheme: 'fieldroom',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Fieldroom connects to your team’s server when it is on this network.',
      // A backup holds the captures, which are keyed by the server ids in AsyncStorage.
      RCTAsyncStorageExcludeFromBackup: false,
      // For WebRTC's sound. expo-audio's option would also declare an unused Android service.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APPLICATION_ID,
    // The WebRTC plugin adds this, but the app never draws over others.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
  },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  experiments: { typedRoutes: true },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    'expo-video',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: calendarPermission,
        calendarPermission,
        remindersPermission: false,
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: 'Fieldroom saves the photos and videos that you choose.',
        isAccessMediaLocationEnabled: true,
        granularPermissions: ['photo', 'video'],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fieldroom adds your location to captures, and shows it to your team when you share it.',
        locationAlwaysAndWhenInUsePermission:
          'Fieldroom keeps sharing your location while you are live.',
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default config;
