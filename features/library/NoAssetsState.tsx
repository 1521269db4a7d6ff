import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components';

export function NoAssetsState({ onImport }: { onImport(): void }): ReactNode {
  const { t } = useTranslation();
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
