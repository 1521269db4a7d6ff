import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Avatar, Badge, IconCircle, Text, Touchable } from '@/components';
import { spacing } from '@/constants/theme';
import { useWorkspace } from '@/features/workspace';
import type { ChannelRead } from '@/lib/api';
import { formatBadgeCount, formatDay, formatTime } from '@/lib/format';

import { describeChannel, formatMessagePreview } from '../labels';

const AVATAR_SIZE = 48;

interface ChannelRowProps {
  channel: ChannelRead;
  style?: StyleProp<ViewStyle>;
  onPress(channel: ChannelRead): void;
}

function ChannelAvatar({ channel }: { channel: ChannelRead }): ReactNode {
  if (channel.isSession) return <IconCircle icon="videocam" size={AVATAR_SIZE} />;
  switch (channel.type) {
    case 'direct':
      return <Avatar name={channel.name} size={AVATAR_SIZE} />;
    case 'group':
      return <IconCircle icon="people" tone="tonal" size={AVATAR_SIZE} />;
    case 'broadcast':
      return <IconCircle icon="megaphone" tone="inverse" size={AVATAR_SIZE} />;
  }
}

function formatTimeOrDay(time: string): string {
  return dayjs().isSame(time, 'day') ? formatTime(time) : formatDay(time);
}

export function ChannelRow({ channel, style, onPress }: ChannelRowProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const { name, lastMessage, unreadCount } = channel;
  const isUnread = unreadCount > 0;
  const preview = lastMessage
    ? formatMessagePreview(lastMessage, channel, userId)
    : describeChannel(channel);
  const time = lastMessage && formatTimeOrDay(lastMessage.createdAt);
  const labelParts = [
    name,
    isUnread && t('chat.unreadCount', { count: unreadCount }),
    preview,
    time,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.row, style]}
      onPress={() => onPress(channel)}
    >
      <ChannelAvatar channel={channel} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.stretched}>
            {name}
          </Text>
          <Text variant="caption" color={isUnread ? 'primary' : 'onSurfaceVariant'} compact>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            color={isUnread ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={1}
            style={styles.stretched}
          >
            {preview}
          </Text>
          {isUnread && <Badge tone="primary" label={formatBadgeCount(unreadCount)} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stretched: { flex: 1 },
});
