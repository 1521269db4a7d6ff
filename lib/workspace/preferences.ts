import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/lib/library/types';
import { openPersistedStore } from '@/lib/storage/persistedStore';

const KEY_PREFIX = 'preferences/';

/** A member's settings on this phone. */
export interface Preferences {
  isWifiOnly: boolean;
  /** The storage selected in the Library. */
  storage: Storage;
  /** The folder that last received a capture or an import, in each storage. */
  lastFolderIds: Partial<Record<Storage, string>>;
  /** Text that was typed into a chat and not sent. */
  draftsByChannelId: Partial<Record<string, string>>;
  /** Newest first. */
  recentSearches: string[];
  remindedSessionIds: string[];
}

const DEFAULT_PREFERENCES: Preferences = {
  isWifiOnly: false,
  storage: 'server',
  lastFolderIds: {},
  draftsByChannelId: {},
  recentSearches: [],
  remindedSessionIds: [],
};

export function openPreferences(scope: string): Promise<StoreApi<Preferences>> {
  return openPersistedStore(`${KEY_PREFIX}${scope}`, DEFAULT_PREFERENCES);
}

export async function deleteServerPreferences(serverId: string): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(`${KEY_PREFIX}${serverId}/`)) await AsyncStorage.removeItem(key);
  }
}
