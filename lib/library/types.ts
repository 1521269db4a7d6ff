import type { AssetRead, Visibility } from '@/lib/api';

export type Storage = 'local' | 'server';

/** Tag values by attribute id. */
export type TagValues = Record<string, string>;

/** What is known about an asset with or without the server. */
export type AssetFields = Pick<
  AssetRead,
  | 'id'
  | 'folderId'
  | 'ownerId'
  | 'kind'
  | 'title'
  | 'fileName'
  | 'mime'
  | 'sizeBytes'
  | 'capturedAt'
  | 'lat'
  | 'lng'
  | 'locationSource'
  | 'width'
  | 'height'
  | 'durationMs'
  | 'versionOf'
  | 'versionNumber'
>;

export interface TimeRange {
  startSeconds: number;
  endSeconds: number;
}

export interface ClipRange extends TimeRange {
  sourceAssetId: string;
}

/** An asset whose original is on this phone. */
export interface DeviceAsset extends AssetFields {
  storage: Storage;
  /** Copies of an asset share one file. */
  filePath: string;
  /** Where the original is until it has been moved to `filePath`. */
  sourceUri: string | null;
  thumbnailPath: string | null;
  /** When true, the server replaces `capturedAt` with the time embedded in the file. */
  isCaptureTimeEstimated: boolean;
  timeZone: string;
  /** Epoch milliseconds at which the server confirmed the whole file. */
  uploadedAt: number | null;
  /** "Free up space" skips the asset. */
  isKeptOffline: boolean;
  tags?: TagValues;
  /** Set on a clip that the server has not cut. Its file is that of its source. */
  clip?: ClipRange;
}

/** An asset as screens show it: the server's row, the device's copy and queued writes, merged. */
export interface LibraryAsset extends AssetFields {
  storage: Storage;
  tags: TagValues;
  remote: AssetRead | null;
  deviceCopy: DeviceAsset | null;
}

export interface LocalFolder {
  id: string;
  parentId: string | null;
  name: string;
}

export interface LibraryFolder extends LocalFolder {
  storage: Storage;
  visibility: Visibility;
  ownerId: string;
  /** The assets directly inside the folder. */
  assetCount: number;
  coverAssetId: string | null;
}

/** A folder that receives assets. */
export interface Destination {
  storage: Storage;
  folderId: string;
  ancestorIds: string[];
}
