import type { Coordinates } from './location';

export interface GalleryItem {
  /** Also a URI that expo-image can display. */
  id: string;
  fileName: string;
  createdAt: number | null;
  /** Null for a photo. */
  durationMs: number | null;
}

/** The phone's media library. */
export interface Gallery {
  requestAccess(mode: 'read' | 'write'): Promise<boolean>;
  /** Lists photos and videos, newest first. */
  listItems(offset: number, limit: number): Promise<GalleryItem[]>;
  /** Returns the original file with its GPS tags intact. */
  readOriginal(id: string): Promise<{ uri: string; location: Coordinates | null }>;
  saveFile(uri: string): Promise<void>;
}
