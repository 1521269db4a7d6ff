import { useTranslation } from 'react-i18next';

import { confirmAction, type MenuAction, useActionMenu } from '@/components';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import { stopStream, type StreamRead } from '@/lib/api';

import type { Reception } from './useReception';

/**
 * Returns a function that shows the stream's menu. The stream that this phone publishes has no
 * `reception`, and has `stopPublishing`, which needs no connection.
 */
export function useStreamMenu(
  stream: StreamRead,
  reception: Reception | null,
  stopPublishing?: () => void,
): () => void {
  const { t } = useTranslation();
  const { client, userId } = useWorkspace();
  const showMenu = useActionMenu();
  const canModerate = useHasPermission(stream.sessionId ? 'sessions.host' : 'content.manage_all');
  const isOwn = stream.userId === userId;

  const stopAction: MenuAction = {
    label: t('streaming.stopStream'),
    icon: 'stop-circle-outline',
    destructive: true,
    async onPress() {
      if (stopPublishing) return stopPublishing();
      const isConfirmed =
        isOwn ||
        (await confirmAction({
          title: t('streaming.stopTitle'),
          message: t('streaming.stopMessage', { name: stream.userName }),
          confirmLabel: t('streaming.stopStream'),
          destructive: true,
        }));
      if (isConfirmed) await stopStream({ client, path: { stream_id: stream.id } });
    },
  };
  const isRealTime = reception?.mode === 'webrtc';

  return () =>
    showMenu(stream.userName, [
      reception && {
        label: t(isRealTime ? 'streaming.useLessData' : 'streaming.useRealTime'),
        icon: isRealTime ? 'cellular-outline' : 'flash-outline',
        onPress: reception.toggleMode,
      },
      (isOwn || canModerate) && stopAction,
    ]);
}
