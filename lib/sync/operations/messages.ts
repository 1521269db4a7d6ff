import { t } from 'i18next';

import { createMessage, deleteMessage, type MessageCreate } from '@/lib/api';
import { ignoreNotFound } from '@/lib/api/errors';
import { CHANNEL_QUERIES } from '@/lib/workspace/invalidation';

import type { OperationHandlers } from '../types';
import { getUploadSubjectId } from './uploads';

export type MessageOperation =
  | { type: 'message.send'; channelId: string; message: MessageCreate; queuedAt: string }
  | { type: 'message.delete'; channelId: string; messageId: string };

export const messageHandlers: OperationHandlers<MessageOperation> = {
  'message.send': {
    describe: ({ message: { id, body, assetId } }) => ({
      subjectId: id,
      dependencyIds: assetId ? [assetId, getUploadSubjectId(assetId)] : [],
      label: body || t('chat.attachment'),
    }),
    send: ({ channelId, message }, { client }) =>
      createMessage({ client, path: { channel_id: channelId }, body: message }),
    invalidates: CHANNEL_QUERIES,
  },
  'message.delete': {
    describe: ({ messageId }) => ({ subjectId: messageId, label: t('chat.message') }),
    send: ({ channelId, messageId }, { client }) =>
      deleteMessage({ client, path: { channel_id: channelId, message_id: messageId } }).catch(
        ignoreNotFound,
      ),
    invalidates: CHANNEL_QUERIES,
  },
};
