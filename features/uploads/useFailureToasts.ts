import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';

import { showToast } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { describeErrorCode } from '@/lib/errors';

/** Tells the user at once when a queued write fails, whichever screen is open. */
export function useFailureToasts(): void {
  const { userData } = useWorkspace();
  useEffect(
    () =>
      userData.store.subscribe(({ outbox }, previous) => {
        const entry = [...outbox.values()].find(
          ({ id, errorCode }) => errorCode && !previous.outbox.get(id)?.errorCode,
        );
        if (!entry?.errorCode) return;
        showToast(describeErrorCode(entry.errorCode), {
          label: t('uploads.review'),
          onPress: () => router.navigate('/uploads'),
        });
      }),
    [userData],
  );
}
