import dayjs from 'dayjs';

import type { Coordinates } from '@/lib/device/location';

import { addFolder, uploadAsset, waitUntilProcessed } from '../libraryApi';
import { DEMO_BINS, type DemoFolder } from './libraryContent';
import type { Team } from './team';

const SCATTER_DEGREES = 0.006;

/** The ids of the demo folders by name and of the demo assets by title. */
export type LibraryIds = Map<string, string>;

function scatterAround(site: Coordinates, seed: number): Coordinates {
  return {
    lat: site.lat + Math.sin(seed * 37) * SCATTER_DEGREES,
    lng: site.lng + Math.cos(seed * 53) * SCATTER_DEGREES,
  };
}

async function loadFolder(
  team: Team,
  ids: LibraryIds,
  folder: DemoFolder,
  parentId?: string,
): Promise<void> {
  const { name, owner, visibility = 'shared', site, assets = [], children = [] } = folder;
  const folderId = await addFolder(team[owner], name, { parentId, visibility });
  ids.set(name, folderId);
  const uploads = assets.map(async ({ title, hoursAgo, createFile }) => {
    const capturedAt = dayjs()
      .subtract(hoursAgo * 60, 'minute')
      .toISOString();
    const location =
      site && ({ ...scatterAround(site, hoursAgo), locationSource: 'device' } as const);
    const assetId = await uploadAsset(team[owner], await createFile(), {
      folderId,
      title,
      capturedAt,
      ...location,
    });
    ids.set(title, assetId);
    await waitUntilProcessed(team[owner], assetId);
  });
  await Promise.all([
    ...uploads,
    ...children.map((child) => loadFolder(team, ids, child, folderId)),
  ]);
}

export async function loadLibrary(team: Team): Promise<LibraryIds> {
  const ids: LibraryIds = new Map();
  await Promise.all(DEMO_BINS.map((bin) => loadFolder(team, ids, bin)));
  return ids;
}
