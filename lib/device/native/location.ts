import { Accuracy, watchPositionAsync } from 'expo-location';

import { type LocationService, toPosition } from '../location';

const UPDATE_INTERVAL_MS = 2000;

export const nativeLocation: LocationService = {
  async watchPosition(listener) {
    const subscription = await watchPositionAsync(
      { accuracy: Accuracy.Highest, timeInterval: UPDATE_INTERVAL_MS, distanceInterval: 0 },
      (fix) => listener(toPosition(fix)),
    );
    return () => subscription.remove();
  },
};
