import type { AssetFields } from './types';

/** Identifies one member's versions of an original, which are listed, moved and deleted as one. */
function getVersionStackId(asset: AssetFields): string {
  return `${asset.versionOf ?? asset.id}:${asset.ownerId}`;
}

export function selectNewestVersions<Asset extends AssetFields>(assets: Asset[]): Asset[] {
  const newestByStackId = new Map<string, Asset>();
  for (const asset of assets) {
    const stackId = getVersionStackId(asset);
    const newest = newestByStackId.get(stackId);
    if (!newest || asset.versionNumber > newest.versionNumber) newestByStackId.set(stackId, asset);
  }
  return [...newestByStackId.values()];
}

/** Returns the versions of `asset` among `candidates`, oldest first. */
export function selectVersionStack<Asset extends AssetFields>(
  candidates: Iterable<Asset>,
  asset: AssetFields,
): Asset[] {
  const stackId = getVersionStackId(asset);
  return [...candidates]
    .filter((candidate) => getVersionStackId(candidate) === stackId)
    .sort((a, b) => a.versionNumber - b.versionNumber);
}
