import { randomUUID } from 'expo-crypto';

import { MAX_TITLE_LENGTH } from '@/constants/limits';
import type { LocationSource } from '@/lib/api';
import type { Coordinates } from '@/lib/device/location';
import { getTimeZone } from '@/lib/timeZone';
import type { Workspace } from '@/lib/workspace/Workspace';

import { buildOriginalPath, classifyFile } from './fileTypes';
import { placeAsset } from './placement';
import type { Destination, DeviceAsset, TagValues } from './types';

export interface NewAsset {
  uri: string;
  fileName: string;
  mime?: string;
  /** The default is the file name without its extension. */
  title?: string;
  /** The default is now. */
  capturedAt?: Date;
  isCaptureTimeEstimated: boolean;
  location: Coordinates | null;
  locationSource: LocationSource;
  tags?: TagValues;
  version?: Pick<DeviceAsset, 'versionOf' | 'versionNumber'>;
}

export function buildTitle(fileName: string): string {
  const title = fileName.replace(/\.[^.]+$/, '').trim() || fileName;
  return [...title].slice(0, MAX_TITLE_LENGTH).join('');
}

/**
 * Adds a captured, imported or edited file to the library and returns the asset's id. The row and
 * its outbox entries are committed before the file moves, so a restart can finish the move.
 */
export async function addAsset(
  workspace: Workspace,
  source: NewAsset,
  destination: Destination,
): Promise<string> {
  const id = randomUUID();
  const sizeBytes = await workspace.device.files.getSize(source.uri);
  const { kind, mime } = classifyFile({ ...source, sizeBytes });
  // Cameras without a fix record exactly 0,0.
  const location = source.location?.lat === 0 && source.location.lng === 0 ? null : source.location;
  const asset: DeviceAsset = {
    id,
    kind,
    mime,
    sizeBytes,
    storage: destination.storage,
    folderId: destination.folderId,
    ownerId: workspace.userId,
    title: source.title ?? buildTitle(source.fileName),
    fileName: source.fileName,
    capturedAt: (source.capturedAt ?? new Date()).toISOString(),
    isCaptureTimeEstimated: source.isCaptureTimeEstimated,
    timeZone: getTimeZone(),
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
    locationSource: source.locationSource,
    tags: source.tags,
    width: null,
    height: null,
    durationMs: null,
    versionOf: source.version?.versionOf ?? null,
    versionNumber: source.version?.versionNumber ?? 1,
    filePath: buildOriginalPath(id, mime),
    sourceUri: source.uri,
    thumbnailPath: null,
    uploadedAt: null,
    isKeptOffline: false,
  };
  await workspace.userData.runTransaction((transaction) =>
    placeAsset(transaction, asset, destination),
  );
  await workspace.deviceFiles.prepareFiles(id);
  return id;
}
