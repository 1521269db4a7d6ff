import { t } from 'i18next';

import { confirmAction, useDiscardGuard } from '@/components';

function confirmLeaving(): Promise<boolean> {
  return confirmAction({
    title: t('streaming.leaveTitle'),
    message: t('streaming.leaveMessage'),
    confirmLabel: t('streaming.leaveAction'),
    destructive: true,
  });
}

/** Asks before the member leaves the screen that publishes their stream. */
export function useLeaveGuard(isLive: boolean): void {
  useDiscardGuard(isLive, confirmLeaving);
}
