import type { MessageRead } from '@/lib/api';
import type { PendingOperation } from '@/lib/sync/types';

export interface ThreadMessage extends MessageRead {
  /** Set until the server's copy arrives. Until then `sequence` is `Infinity`. */
  pending?: PendingOperation;
}

const DELETED_CONTENT = { isDeleted: true, body: '', assetId: null, hasAttachment: false };

/** Returns `received` with the queued deletions applied, followed by the member's queued messages. */
export function mergeMessages(
  received: MessageRead[],
  pendingOperations: PendingOperation[],
  { channelId, userId }: Pick<MessageRead, 'channelId' | 'userId'>,
): ThreadMessage[] {
  const messages = new Map<string, ThreadMessage>(received.map((message) => [message.id, message]));
  for (const pending of pendingOperations) {
    const { operation, state } = pending;
    if (operation.type === 'message.send' && operation.channelId === channelId) {
      const { id, body, assetId = null } = operation.message;
      if (messages.has(id)) continue;
      messages.set(id, {
        id,
        channelId,
        userId,
        userName: '',
        body,
        assetId,
        hasAttachment: assetId !== null,
        isDeleted: false,
        sequence: Infinity,
        createdAt: operation.queuedAt,
        pending,
      });
    } else if (operation.type === 'message.delete' && state !== 'failed') {
      const message = messages.get(operation.messageId);
      if (message) messages.set(message.id, { ...message, ...DELETED_CONTENT });
    }
  }
  return [...messages.values()];
}
