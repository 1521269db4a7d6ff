import { t } from 'i18next';

import { showErrorToast, showToast } from '@/components';
import type { SessionRead } from '@/lib/api';
import type { Workspace } from '@/lib/workspace/Workspace';

/** Goes through the outbox, because the asset's own upload or copy may still be waiting there. */
export function shareIntoSession(
  { outbox }: Workspace,
  session: SessionRead,
  assetId: string,
): void {
  outbox
    .enqueue({ type: 'session.share', sessionId: session.id, sessionTitle: session.title, assetId })
    .then(() => showToast(t('sessions.sharing', { title: session.title })), showErrorToast);
}
