import { t } from 'i18next';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/components';
import { openAsset } from '@/features/assets';
import { useWorkspace } from '@/features/workspace';

/** Tells the member that a capture from an interrupted launch has been saved. */
export function useRecoveryNotice(): void {
  const id = useStore(useWorkspace().lastRecoveredAssetId);
  useEffect(() => {
    if (!id) return;
    showToast(t('capture.recovered'), {
      label: t('capture.viewRecovered'),
      onPress: () => openAsset({ id }),
    });
  }, [id]);
}
