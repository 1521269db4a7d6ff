import type { AssetRead } from '@/lib/api';
import { zAssetRead } from '@/lib/api/generated/zod.gen';
import type { Coordinates } from '@/lib/device/location';

import type { AssetFields, DeviceAsset, LibraryAsset } from './types';

const assetFieldsSchema = zAssetRead.pick({
  id: true,
  folderId: true,
  ownerId: true,
  kind: true,
  title: true,
  fileName: true,
  mime: true,
  sizeBytes: true,
  capturedAt: true,
  lat: true,
  lng: true,
  locationSource: true,
  width: true,
  height: true,
  durationMs: true,
  versionOf: true,
  versionNumber: true,
});

/** Drops every other property, so that only `AssetFields` is stored. */
export function pickAssetFields(asset: AssetFields): AssetFields {
  return assetFieldsSchema.parse(asset);
}

export function fromDeviceAsset(deviceCopy: DeviceAsset): LibraryAsset {
  return { ...deviceCopy, tags: deviceCopy.tags ?? {}, remote: null, deviceCopy };
}

export function fromRemoteAsset(
  remote: AssetRead,
  deviceCopy: DeviceAsset | null = null,
): LibraryAsset {
  const tags = Object.fromEntries(remote.tags.map((tag) => [tag.attributeId, tag.value]));
  const asset: LibraryAsset = { ...remote, tags, storage: 'server', remote, deviceCopy };
  if (!deviceCopy || remote.processingState !== 'pending') return asset;
  // The server has not read the file yet, so the phone knows more about it.
  const { capturedAt, width, height, durationMs } = deviceCopy;
  return { ...asset, capturedAt, width, height, durationMs };
}

export function getAssetLocation({
  lat,
  lng,
}: Pick<AssetFields, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function isVideo({ kind }: Pick<AssetFields, 'kind'>): boolean {
  return kind === 'video' || kind === 'clip';
}

/** True when the original exists nowhere but on this phone. */
export function isOnlyCopy(asset: LibraryAsset): boolean {
  return asset.deviceCopy?.uploadedAt === null;
}
