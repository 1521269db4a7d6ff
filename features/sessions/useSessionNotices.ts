import { usePathname } from 'expo-router';
import { t } from 'i18next';

import { showToast } from '@/components';
import { useServerEvent, useWorkspace } from '@/features/workspace';
import { useIsMicrophoneLive } from '@/lib/streaming/liveInputs';

import { openSession } from './navigation';

/** Announces session starts and interrupted recordings, whichever screen is shown. */
export function useSessionNotices(): void {
  const { userId } = useWorkspace();
  const pathname = usePathname();
  const isLive = useIsMicrophoneLive();

  useServerEvent((event) => {
    if (event.type !== 'session.started' && event.type !== 'recording.interrupted') return;
    const { sessionId, title } = event;
    const canOpen = !isLive && !pathname.startsWith('/sessions/');
    const action = canOpen
      ? { label: t('sessions.open'), onPress: () => openSession(sessionId) }
      : undefined;
    if (event.type === 'recording.interrupted') {
      showToast(t('sessions.recordingInterrupted', { title }), action);
    } else if (event.startedBy !== userId) showToast(t('sessions.hasStarted', { title }), action);
  });
}
