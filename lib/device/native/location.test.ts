import { stopLocationUpdatesAsync, watchPositionAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { advanceTime } from '@/testing/TestPhone';

import { nativeLocation } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const NOTIFICATION = { title: 'Title', body: 'Body' };
const FIX = { coords: { latitude: 55, longitude: -4, accuracy: 3 }, timestamp: 1000 };
const [[, executeTask]] = jest.mocked(defineTask).mock.calls;

function deliverFix() {
  return executeTask({ data: { locations: [FIX] }, error: null });
}

beforeEach(() => jest.mocked(stopLocationUpdatesAsync).mockClear());

it("watches without Android's location settings dialog", async () => {
  await nativeLocation.watchPosition(jest.fn());

  const [options] = jest.mocked(watchPositionAsync).mock.lastCall;
  expect(options.mayShowUserSettingsDialog).toBe(false);
});

it('passes the fixes of the background task to the listener', async () => {
  const listener = jest.fn();
  const stopWatching = await nativeLocation.watchPositionInBackground(listener, NOTIFICATION);

  await deliverFix();
  stopWatching();
  await advanceTime();

  expect(listener).toHaveBeenCalledWith({ lat: 55, lng: -4, accuracyM: 3, timestamp: 1000 });
});

it('stops the background task when its listener unsubscribes', async () => {
  const stopWatching = await nativeLocation.watchPositionInBackground(jest.fn(), NOTIFICATION);

  stopWatching();
  await advanceTime();

  expect(stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

it('stops a task that the OS restored without a listener', async () => {
  await deliverFix();

  expect(stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});
