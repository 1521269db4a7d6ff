import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useDiscardGuard } from '@/components';

/** Guards unsaved work, and returns the function that leaves for the saved asset without asking. */
export function useOpenSavedAsset(hasUnsavedChanges: boolean): (assetId: string) => void {
  const [assetId, setAssetId] = useState<string>();
  useDiscardGuard(hasUnsavedChanges && !assetId);
  // The guard is lifted by a render, so the navigation follows that render.
  useEffect(() => {
    if (assetId) router.dismissTo({ pathname: '/asset/[assetId]', params: { assetId } });
  }, [assetId]);
  return setAssetId;
}
