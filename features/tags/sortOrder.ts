import { t } from 'i18next';

import type { AttributeRead } from '@/lib/api';
import { type AssetFilter, DEFAULT_FILTER, findSortField } from '@/lib/library/assetFilter';

export function describeSortOrder(
  sortKey: string,
  isDescending: boolean,
  attributes: AttributeRead[],
): string {
  const direction = isDescending ? 'descending' : 'ascending';
  const attribute = attributes.find(({ id }) => id === sortKey);
  return attribute
    ? t(`tags.sort.attribute.${direction}`, { name: attribute.name })
    : t(`tags.sort.${findSortField(sortKey)}.${direction}`);
}

export function hasDefaultOrder({ sortKey, isDescending }: AssetFilter): boolean {
  return sortKey === DEFAULT_FILTER.sortKey && isDescending === DEFAULT_FILTER.isDescending;
}
