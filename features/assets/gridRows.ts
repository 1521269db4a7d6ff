import { toDayString } from '@/lib/format';
import type { LibraryAsset } from '@/lib/library/types';

export const COLUMN_COUNT = 3;

export type GridRow =
  { type: 'day'; key: string } | { type: 'assets'; key: string; assets: LibraryAsset[] };

/** Splits `assets` into rows. With `isGroupedByDay`, each capture day starts with a title row. */
export function buildGridRows(assets: LibraryAsset[], isGroupedByDay: boolean): GridRow[] {
  const rows: GridRow[] = [];
  let currentDay = '';
  for (const asset of assets) {
    const day = isGroupedByDay ? toDayString(asset.capturedAt) : '';
    if (day !== currentDay) rows.push({ type: 'day', key: day });
    currentDay = day;
    const lastRow = rows.at(-1);
    if (lastRow?.type === 'assets' && lastRow.assets.length < COLUMN_COUNT) {
      lastRow.assets.push(asset);
    } else rows.push({ type: 'assets', key: asset.id, assets: [asset] });
  }
  return rows;
}
