import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '@/components';
import { AttributeManager } from '@/features/attributes';
import { OfflineBanner } from '@/features/workspace';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('attributes.title')} subtitle={t('plan.title')} />
      <OfflineBanner />
      <AttributeManager />
    </Screen>
  );
}
