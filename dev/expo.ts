import path from 'node:path';

import { ROOT_DIRECTORY } from './backend/processes';

export const EXPO_CLI = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

/** Keeps the Expo CLI from contacting Expo's services. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
