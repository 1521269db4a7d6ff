import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '@/components';

export function MakeClipButton({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ToolButton
      icon="cut"
      tone="inverse"
      label={t('clips.makeClip')}
      onPress={() => router.push({ pathname: '/asset/[assetId]/clip', params: { assetId } })}
    />
  );
}
