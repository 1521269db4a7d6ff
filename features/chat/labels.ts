import { t } from 'i18next';

import type { ChannelRead, MessageRead } from '@/lib/api';

export function describeChannel({ type, isSession, memberIds }: ChannelRead): string {
  if (isSession) return t('chat.descriptions.session');
  return t(`chat.descriptions.${type}`, { count: memberIds.length });
}

/** One line for `message`, which names the sender unless the channel's name already does. */
export function formatMessagePreview(
  message: MessageRead,
  channel: ChannelRead,
  ownUserId: string,
): string {
  if (message.isDeleted) return t('chat.deleted');
  const text = message.body || t('chat.attachment');
  if (message.userId === ownUserId) return t('chat.preview', { name: t('common.you'), text });
  return channel.type === 'direct' ? text : t('chat.preview', { name: message.userName, text });
}
