import { useQuery } from '@tanstack/react-query';

import { MAX_PAGE_SIZE } from '@/constants/limits';
import { useMergedAssets } from '@/features/assets';
import { useUserData, useWorkspace } from '@/features/workspace';
import { listAssetVersionsOptions } from '@/lib/api';
import { isOnlyCopy } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';

/** Lists the original of `asset` and its edits, oldest first. The list always includes `asset`. */
export function useAssetVersions(asset: LibraryAsset): LibraryAsset[] {
  const { client } = useWorkspace();
  const originalId = asset.versionOf ?? asset.id;
  // The server may not know an unsent edit, and the original of a sent one may be private.
  const listedId = isOnlyCopy(asset) ? originalId : asset.id;
  const isUploaded = useUserData((data) => data.assets.get(listedId)?.uploadedAt !== null);
  const query = useQuery({
    ...listAssetVersionsOptions({
      client,
      path: { asset_id: listedId },
      query: { limit: MAX_PAGE_SIZE },
    }),
    enabled: isUploaded && asset.kind === 'photo',
  });
  const versions = useMergedAssets(query.data?.items, query.dataUpdatedAt).filter(
    ({ id, versionOf }) => (versionOf ?? id) === originalId,
  );
  return versions.some(({ id }) => id === asset.id) ? versions : [...versions, asset];
}
