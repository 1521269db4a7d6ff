import type { AssetCluster, Bounds } from '@/lib/api';
import type { Coordinates } from '@/lib/device/location';
import type { Region } from '@/lib/device/map';
import { getAssetLocation } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';

import { computeBounds, getLongitudeSpan, toRadians, wrapLongitude } from './geometry';

const MIN_MARKER_DISTANCE_POINTS = 64;
/** About 20 m. Closer assets overlap even at the highest zoom level. */
const MAX_COLOCATED_SPAN_DEGREES = 0.0002;

/** Returns one cluster for each asset that has a location. */
export function toSingleAssetClusters(assets: LibraryAsset[]): AssetCluster[] {
  return assets.flatMap((asset) => {
    const { id, title, kind, remote } = asset;
    const location = getAssetLocation(asset);
    if (!location) return [];
    const cover = { id, title, kind, hasPreview: remote?.hasPreview ?? false, ...location };
    return { count: 1, bounds: computeBounds([location]), cover };
  });
}

function listCorners({ west, south, east, north }: Bounds): Coordinates[] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** Merges the clusters whose markers would overlap on a map that is `mapWidth` points wide. */
export function mergeOverlappingClusters(
  clusters: AssetCluster[],
  region: Region,
  mapWidth: number,
): AssetCluster[] {
  const minLngDistance = (region.lngDelta * MIN_MARKER_DISTANCE_POINTS) / mapWidth;
  const isOverlapping = (a: Coordinates, b: Coordinates): boolean =>
    Math.abs(wrapLongitude(a.lng - b.lng)) <= minLngDistance &&
    Math.abs(a.lat - b.lat) <= minLngDistance * Math.cos(toRadians(a.lat));

  const merged: AssetCluster[] = [];
  // A fixed order keeps the same covers from one response to the next.
  const largestFirst = [...clusters].sort(
    (a, b) => b.count - a.count || (a.cover.id < b.cover.id ? -1 : 1),
  );
  for (const cluster of largestFirst) {
    const neighbour = merged.find(({ cover }) => isOverlapping(cover, cluster.cover));
    if (neighbour) {
      neighbour.count += cluster.count;
      neighbour.bounds = computeBounds([neighbour.bounds, cluster.bounds].flatMap(listCorners));
    } else {
      merged.push({ ...cluster });
    }
  }
  return merged;
}

/** True when zooming in would not separate the cluster's assets. */
export function isColocated({ bounds }: AssetCluster): boolean {
  const span = Math.max(bounds.north - bounds.south, getLongitudeSpan(bounds));
  return span <= MAX_COLOCATED_SPAN_DEGREES;
}
