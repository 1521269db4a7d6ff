import type { Storage } from '@/lib/library/types';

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

export const DEFAULT_PREFERENCES: Preferences = {
  isWifiOnly: false,
  storage: 'server',
  lastFolderIds: {},
  draftsByChannelId: {},
  recentSearches: [],
  remindedSessionIds: [],
};
