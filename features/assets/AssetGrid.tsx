import { FlashList } from '@shopify/flash-list';
import { selectionAsync } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryPlaceholder, SectionTitle, Skeleton } from '@/components';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/features/workspace';
import { formatDay } from '@/lib/format';
import type { LibraryAsset } from '@/lib/library/types';

import { AssetTile, TILE_ASPECT_RATIO } from './AssetTile';
import { buildGridRows, COLUMN_COUNT, type GridRow } from './gridRows';
import { openAsset } from './openAsset';
import { SelectionBar } from './SelectionBar';
import type { AssetList } from './useAssetList';

const TILE_GAP = 2;
/** Keeps the last row clear of the floating buttons and the selection bar. */
const BOTTOM_CLEARANCE = 140;

interface AssetGridProps {
  list: AssetList;
  isGroupedByDay?: boolean;
  header?: ReactElement;
  emptyState: ReactElement | null;
  /** Hidden while the selection bar is shown. */
  floatingButtons?: ReactNode;
}

/** An edge-to-edge grid. A long press starts a multi-selection. */
export function AssetGrid({
  list,
  isGroupedByDay = false,
  header,
  emptyState,
  floatingButtons,
}: AssetGridProps): ReactNode {
  const isFocused = useIsFocused();
  const pullToRefresh = usePullToRefresh();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const rows = useMemo(
    () => buildGridRows(list.assets, isGroupedByDay),
    [list.assets, isGroupedByDay],
  );
  const selectedAssets = list.assets.filter(({ id }) => selectedIds.includes(id));
  const isSelecting = selectedAssets.length > 0;

  function toggleSelection({ id }: LibraryAsset): void {
    void selectionAsync();
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === 'day') {
      return (
        <View style={styles.day}>
          <SectionTitle title={formatDay(row.key)} />
        </View>
      );
    }
    return (
      <TileRow
        tiles={row.assets.map((asset, column) => (
          // Keyed by column, so that a recycled row reuses its tiles.
          <AssetTile
            key={column}
            asset={asset}
            isSelected={isSelecting ? selectedIds.includes(asset.id) : undefined}
            onPress={isSelecting ? toggleSelection : openAsset}
            onLongPress={toggleSelection}
          />
        ))}
      />
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          list.isLoaded ? (
            emptyState
          ) : (
            <QueryPlaceholder query={list.query} skeleton={<GridSkeleton />} />
          )
        }
        contentContainerStyle={styles.content}
        onEndReached={list.loadNextPage}
        onEndReachedThreshold={2}
        {...pullToRefresh}
      />
      {!isSelecting && floatingButtons}
      {isSelecting && isFocused && (
        <SelectionBar assets={selectedAssets} onClear={() => setSelectedIds([])} />
      )}
    </>
  );
}

function TileRow({ tiles }: { tiles: ReactNode[] }): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, column) => (
        <View key={column} style={styles.cell}>
          {tiles[column]}
        </View>
      ))}
    </View>
  );
}

function GridSkeleton(): ReactNode {
  const tiles = Array.from({ length: COLUMN_COUNT }, (_, column) => (
    <Skeleton key={column} style={styles.skeleton} />
  ));
  return [0, 1, 2].map((row) => <TileRow key={row} tiles={tiles} />);
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_CLEARANCE },
  day: { paddingHorizontal: spacing.page, paddingTop: spacing.xs },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  cell: { flex: 1 },
  skeleton: { aspectRatio: TILE_ASPECT_RATIO, borderRadius: 0 },
});
