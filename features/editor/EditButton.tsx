import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '@/components';

export function EditButton({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ToolButton
      icon="brush"
      tone="inverse"
      label={t('common.edit')}
      onPress={() => router.push({ pathname: '/asset/[assetId]/edit', params: { assetId } })}
    />
  );
}
