import { randomUUID } from 'expo-crypto';

import type { UserData } from '@/lib/storage/UserDataStore';
import type { Workspace } from '@/lib/workspace/Workspace';

import { buildTitle } from './addAsset';
import { pickAssetFields } from './assetFields';
import { enqueueClip, placeAsset } from './placement';
import type { AssetFields, Destination, DeviceAsset, LibraryAsset, TimeRange } from './types';

/** Returns the id of the clip. If the phone has the source's file, the clip plays at once. */
export async function addClip(
  { userData, deviceFiles, userId }: Workspace,
  source: LibraryAsset,
  { title, ...times }: TimeRange & { title: string },
  destination: Destination,
): Promise<string> {
  const { deviceCopy } = source;
  const range = { ...times, sourceAssetId: deviceCopy?.clip?.sourceAssetId ?? source.id };
  const clip: AssetFields = {
    ...pickAssetFields(source),
    id: randomUUID(),
    kind: 'clip',
    title,
    ownerId: userId,
    durationMs: Math.round((times.endSeconds - times.startSeconds) * 1000),
    versionOf: null,
    versionNumber: 1,
  };
  if (!deviceCopy) {
    await userData.runTransaction((transaction) =>
      enqueueClip(transaction, clip, range, destination),
    );
    return clip.id;
  }
  const localClip: DeviceAsset = {
    ...deviceCopy,
    ...clip,
    clip: range,
    tags: source.tags,
    thumbnailPath: null,
    uploadedAt: null,
    isKeptOffline: false,
  };
  await userData.runTransaction((transaction) => placeAsset(transaction, localClip, destination));
  await deviceFiles.prepareFiles(clip.id);
  return clip.id;
}

/** A clip keeps the file of a deleted source, from which the source can be added again. */
function restoreSource(clip: DeviceAsset, sourceId: string): DeviceAsset {
  return {
    ...clip,
    id: sourceId,
    kind: 'video',
    title: buildTitle(clip.fileName),
    storage: 'local',
    durationMs: null,
    clip: undefined,
  };
}

/** Lists the videos, besides `movedAssets`, that the server needs to cut the clips among `assets`. */
export function listUnsentSources(
  data: UserData,
  assets: { id: string }[],
  movedAssets: { id: string }[],
): DeviceAsset[] {
  const sources = new Map<string, DeviceAsset>();
  for (const { id } of assets) {
    const asset = data.assets.get(id);
    if (!asset?.clip) continue;
    const { sourceAssetId } = asset.clip;
    const source = data.assets.get(sourceAssetId) ?? restoreSource(asset, sourceAssetId);
    if (source.storage === 'local') sources.set(source.id, source);
  }
  for (const { id } of movedAssets) sources.delete(id);
  return [...sources.values()];
}

export function uploadSources(
  { userData }: Workspace,
  sources: DeviceAsset[],
  destination: Destination,
): Promise<void> {
  return userData.runTransaction((transaction) => {
    for (const source of sources) placeAsset(transaction, source, destination);
  });
}
