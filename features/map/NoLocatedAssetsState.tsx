import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components';

export function NoLocatedAssetsState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="location-outline" title={t('map.emptyTitle')} message={t('map.emptyMessage')}>
      <Button pill icon="camera" label={t('map.capture')} onPress={() => router.push('/capture')} />
    </EmptyState>
  );
}
