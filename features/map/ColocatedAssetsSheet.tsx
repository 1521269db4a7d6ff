import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components';
import { openAsset, SheetAssetGrid } from '@/features/assets';
import type { Bounds } from '@/lib/api';
import type { AssetFilter } from '@/lib/library/assetFilter';

import { useMapAssets } from './useMapAssets';

interface ColocatedAssetsSheetProps {
  bounds: Bounds;
  filter: AssetFilter;
  onClose(): void;
}

/** Lists the assets of a marker that zooming in cannot separate. */
export function ColocatedAssetsSheet({
  bounds,
  filter,
  onClose,
}: ColocatedAssetsSheetProps): ReactNode {
  const { t } = useTranslation();
  const list = useMapAssets(bounds, filter);
  return (
    <Sheet title={t('map.atThisLocation')} onClose={onClose}>
      <SheetAssetGrid
        list={list}
        emptyTitle={t('map.emptyTitle')}
        onPress={(asset) => {
          onClose();
          openAsset(asset);
        }}
      />
    </Sheet>
  );
}
