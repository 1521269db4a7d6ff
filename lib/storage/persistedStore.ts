import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Opens a store for small settings. Fields that were never saved take their `defaults`. */
export async function openPersistedStore<State>(
  name: string,
  defaults: State,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => defaults, {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  // `rehydrate` hides a failed read, after which the next write would replace the stored state.
  if (!store.persist.hasHydrated()) throw new Error(`The stored state "${name}" cannot be read.`);
  return store;
}
