import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, QueryPlaceholder, Sheet } from '@/components';
import { radius } from '@/constants/theme';
import { AssetTile, useAssetList } from '@/features/assets';
import { StorageTabs } from '@/features/folders';
import type { LibraryAsset, Storage } from '@/lib/library/types';

const TILES_PER_STEP = 30;

interface AssetPickerSheetProps {
  title: string;
  onPick(asset: LibraryAsset): void;
  onClose(): void;
}

export function AssetPickerSheet({ title, onPick, onClose }: AssetPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [storage, setStorage] = useState<Storage>('server');
  const [maxTileCount, setMaxTileCount] = useState(TILES_PER_STEP);
  const { assets, isLoaded, query, loadNextPage } = useAssetList(storage);

  function showMoreTiles(): void {
    setMaxTileCount(maxTileCount + TILES_PER_STEP);
    loadNextPage();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <StorageTabs value={storage} onChange={setStorage} />
      <View style={styles.grid}>
        {assets.slice(0, maxTileCount).map((asset) => (
          <View key={asset.id} style={styles.cell}>
            <AssetTile asset={asset} style={styles.tile} onPress={onPick} />
          </View>
        ))}
      </View>
      {!isLoaded && <QueryPlaceholder query={query} />}
      {isLoaded && assets.length === 0 && (
        <EmptyState icon="images-outline" title={t('assetSharing.empty')} />
      )}
      {assets.length > maxTileCount && (
        <Button tone="neutral" label={t('assetSharing.showMore')} onPress={showMoreTiles} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '33.33%', padding: 3 },
  tile: { borderRadius: radius.md },
});
