import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components';
import { useAttributes } from '@/features/workspace';
import { formatDay } from '@/lib/format';
import { type AssetFilter, DEFAULT_FILTER, resolveTags } from '@/lib/library/assetFilter';
import { applyTag } from '@/lib/library/tags';

import { describeSortOrder, hasDefaultOrder } from './sortOrder';
import { formatTag } from './tagValues';
import type { FilterControls } from './useAssetFilter';

/** One removable chip for each way in which the filter differs from the default. */
export function FilterChips({
  controls: { filter, changeFilter },
}: {
  controls: FilterControls;
}): ReactNode {
  const { t } = useTranslation();
  const attributes = useAttributes();
  const { tags, kinds, isLocated, from, to, sortKey, isDescending } = filter;

  function renderChip(label: string, removal: Partial<AssetFilter>): ReactNode {
    return (
      <Chip
        key={label}
        tone="tonal"
        label={label}
        trailingIcon="close"
        aria-label={t('tags.removeFilter', { label })}
        onPress={() => changeFilter(removal)}
      />
    );
  }

  const defaultOrder = {
    sortKey: DEFAULT_FILTER.sortKey,
    isDescending: DEFAULT_FILTER.isDescending,
  };

  return (
    <>
      {resolveTags(tags, attributes).map(({ attribute, value }) =>
        renderChip(formatTag(attribute, value), { tags: applyTag(tags, attribute.id, null) }),
      )}
      {kinds.length > 0 &&
        renderChip(kinds.map((kind) => t(`assets.kinds.${kind}`)).join(', '), { kinds: [] })}
      {isLocated !== null &&
        renderChip(t(isLocated ? 'assets.located' : 'assets.noLocation'), { isLocated: null })}
      {from !== null && renderChip(t('tags.fromDay', { day: formatDay(from) }), { from: null })}
      {to !== null && renderChip(t('tags.toDay', { day: formatDay(to) }), { to: null })}
      {!hasDefaultOrder(filter) &&
        renderChip(describeSortOrder(sortKey, isDescending, attributes), defaultOrder)}
    </>
  );
}
