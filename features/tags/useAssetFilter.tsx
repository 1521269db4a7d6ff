import { type ReactNode, useState } from 'react';

import { type AssetFilter, DEFAULT_FILTER } from '@/lib/library/assetFilter';

import { FilterSheet } from './FilterSheet';

export interface FilterControls {
  filter: AssetFilter;
  /** The open Filter and sort sheet, which the caller renders. */
  sheet: ReactNode;
  changeFilter(changes: Partial<AssetFilter>): void;
  openSheet(): void;
}

export function useAssetFilter({ isForMap = false } = {}): FilterControls {
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [isOpen, setIsOpen] = useState(false);

  function changeFilter(changes: Partial<AssetFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
  }

  return {
    filter,
    changeFilter,
    openSheet: () => setIsOpen(true),
    sheet: isOpen && (
      <FilterSheet
        filter={filter}
        isForMap={isForMap}
        onChange={changeFilter}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
