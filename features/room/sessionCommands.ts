import { t } from 'i18next';

import { confirmAction, goBack } from '@/components';
import { cancelSession, type Client, endSession, type SessionRead } from '@/lib/api';

/** Asks first, then ends a live session or cancels a scheduled one. */
export async function requestSessionClosure(client: Client, session: SessionRead): Promise<void> {
  const action = session.state === 'live' ? 'end' : 'cancel';
  const isConfirmed = await confirmAction({
    title: t(`room.${action}.title`),
    message: t(`room.${action}.message`),
    confirmLabel: t(`room.${action}.action`),
    destructive: true,
  });
  if (!isConfirmed) return;
  const request = { client, path: { session_id: session.id } };
  if (action === 'end') await endSession(request);
  else await cancelSession(request).then(goBack);
}
