import { selectionAsync } from 'expo-haptics';
import { t } from 'i18next';

import { confirmAction, copyText, useActionMenu } from '@/components';
import { useWorkspace } from '@/features/workspace';
import type { ThreadMessage } from '@/lib/chat/mergeMessages';
import { queueMessageDeletion } from '@/lib/chat/messageCommands';
import { formatDateTime } from '@/lib/format';

/** Returns a function that offers to copy `message` and, if it is the member's own, to delete it. */
export function useMessageMenu({
  id,
  channelId,
  userId,
  body,
  createdAt,
}: ThreadMessage): () => void {
  const workspace = useWorkspace();
  const showMenu = useActionMenu();

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) await queueMessageDeletion(workspace, channelId, id);
  }

  return () => {
    void selectionAsync();
    showMenu(formatDateTime(createdAt), [
      !!body && { label: t('common.copy'), icon: 'copy-outline', onPress: () => copyText(body) },
      userId === workspace.userId && {
        label: t('common.delete'),
        icon: 'trash-outline',
        destructive: true,
        onPress: requestDeletion,
      },
    ]);
  };
}
