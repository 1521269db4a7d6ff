import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function keepScreenAwake(): () => void {
  const tag = randomUUID();
  // The OS may refuse, for example while the app has no activity. The screen then dims as usual.
  const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
  return () => void Promise.allSettled([activation.then(() => deactivateKeepAwake(tag))]);
}
