import {
  Accuracy,
  type LocationObject,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { SerialQueue } from '@/lib/SerialQueue';

import { type LocationService, type PositionListener, toPosition } from '../location';

const TASK_NAME = 'fieldroom.location';
const UPDATE_OPTIONS = {
  accuracy: Accuracy.Highest,
  timeInterval: 2000,
  distanceInterval: 0,
  // Declining Android's network location dialog would also refuse GPS. The dialog pauses the app,
  // so a watch that starts in the foreground would show it again without end.
  mayShowUserSettingsDialog: false,
};

const backgroundListeners = new Set<PositionListener>();
/** Keeps the stop of one watch from overtaking the start of the next. */
const taskQueue = new SerialQueue();

function stopUnusedTask(): Promise<void> {
  return taskQueue.runTask(async () => {
    if (backgroundListeners.size === 0) await stopLocationUpdatesAsync(TASK_NAME);
  });
}

defineTask<{ locations: LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  const fix = error ? undefined : data.locations.at(-1);
  if (fix) backgroundListeners.forEach((listener) => listener(toPosition(fix)));
  // The OS restores the task after the app was killed, when nothing listens any more.
  await stopUnusedTask();
});

export const nativeLocation: LocationService = {
  async watchPosition(listener) {
    const subscription = await watchPositionAsync(UPDATE_OPTIONS, (fix) =>
      listener(toPosition(fix)),
    );
    return () => subscription.remove();
  },

  async watchPositionInBackground(listener, notification) {
    await taskQueue.runTask(async () => {
      await startLocationUpdatesAsync(TASK_NAME, {
        ...UPDATE_OPTIONS,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: notification.title,
          notificationBody: notification.body,
          killServiceOnDestroy: true,
        },
      });
      backgroundListeners.add(listener);
    });
    return () => {
      backgroundListeners.delete(listener);
      void stopUnusedTask();
    };
  },
};
