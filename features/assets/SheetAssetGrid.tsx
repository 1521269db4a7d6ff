import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, QueryPlaceholder } from '@/components';
import { spacing } from '@/constants/theme';
import type { LibraryAsset } from '@/lib/library/types';

import { AssetTile } from './AssetTile';
import type { AssetList } from './useAssetList';

const TILES_PER_STEP = 30;

interface SheetAssetGridProps {
  list: AssetList;
  emptyTitle: string;
  onPress(asset: LibraryAsset): void;
}

/** A grid for the inside of a sheet, where a list cannot be virtualised. It grows on request. */
export function SheetAssetGrid({ list, emptyTitle, onPress }: SheetAssetGridProps): ReactNode {
  const { t } = useTranslation();
  const [maxTileCount, setMaxTileCount] = useState(TILES_PER_STEP);
  const { assets, isLoaded, query, loadNextPage } = list;

  function showMoreTiles(): void {
    setMaxTileCount(maxTileCount + TILES_PER_STEP);
    loadNextPage();
  }

  if (assets.length === 0) {
    return isLoaded ? (
      <EmptyState icon="images-outline" title={emptyTitle} />
    ) : (
      <QueryPlaceholder query={query} />
    );
  }
  return (
    <>
      <View style={styles.grid}>
        {assets.slice(0, maxTileCount).map((asset) => (
          <View key={asset.id} style={styles.cell}>
            <AssetTile asset={asset} onPress={onPress} />
          </View>
        ))}
      </View>
      {assets.length > maxTileCount && (
        <Button tone="neutral" label={t('common.more')} onPress={showMoreTiles} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.page - 1 },
  cell: { width: '33.33%', padding: 1 },
});
