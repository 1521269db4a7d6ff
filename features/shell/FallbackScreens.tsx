import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button pill label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="compass-outline" title={t('common.unknownLink')}>
        <Button pill label={t('common.openLibrary')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
