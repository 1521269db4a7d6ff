import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components';
import type { FilterControls } from '@/features/tags';
import { DEFAULT_FILTER, hasCriteria } from '@/lib/library/assetFilter';

export function NoAssetsState({
  filtering,
  onImport,
}: {
  filtering: FilterControls;
  onImport(): void;
}): ReactNode {
  const { t } = useTranslation();
  if (hasCriteria(filtering.filter)) {
    return (
      <EmptyState icon="options-outline" title={t('tags.noMatches')}>
        <Button
          pill
          tone="tonal"
          label={t('tags.clearFilters')}
          onPress={() => filtering.changeFilter(DEFAULT_FILTER)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="images-outline" title={t('library.empty')}>
      <Button
        pill
        tone="tonal"
        icon="add"
        label={t('library.addFiles')}
        onPress={() => onImport()}
      />
    </EmptyState>
  );
}
