import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'fieldroom.sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called at module scope: the OS can launch the task without mounting any view. */
export function registerBackgroundSync(synchronise: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await synchronise();
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
