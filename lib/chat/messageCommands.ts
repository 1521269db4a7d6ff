import { randomUUID } from 'expo-crypto';

import type { MessageCreate } from '@/lib/api';
import { enqueueOperation } from '@/lib/sync/entries';
import type { Workspace } from '@/lib/workspace/Workspace';

export type MessageContent = Omit<MessageCreate, 'id'>;

export function queueMessage(
  { outbox }: Workspace,
  channelId: string,
  content: MessageContent,
): Promise<void> {
  return outbox.enqueue({
    type: 'message.send',
    channelId,
    message: { id: randomUUID(), ...content },
    queuedAt: new Date().toISOString(),
  });
}

/** An unsent message is deleted on the server too, where it exists if only a response was lost. */
export function queueMessageDeletion(
  { userData }: Workspace,
  channelId: string,
  messageId: string,
): Promise<void> {
  return userData.runTransaction((transaction) => {
    for (const { id, operation } of transaction.data.outbox.values()) {
      if (operation.type === 'message.send' && operation.message.id === messageId) {
        transaction.deleteRow('outbox', id);
      }
    }
    enqueueOperation(transaction, { type: 'message.delete', channelId, messageId });
  });
}
