import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, IconButton } from '@/components';
import { radius, spacing } from '@/constants/theme';
import { useServerEvent, useWorkspace } from '@/features/workspace';
import type { MessageRead } from '@/lib/api';
import { cacheMessage } from '@/lib/chat/messageCache';

import { useActiveChannelIds } from './activeChannels';
import { ChannelRow } from './channels/ChannelRow';
import { openChannel } from './navigation';
import { useChannels } from './queries';

const DURATION_MS = 5000;

/** Shows a message that arrives in a listed channel whose thread is not on screen. */
export function MessageBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { queryClient, userId } = useWorkspace();
  const activeChannelIds = useActiveChannelIds();
  const [message, setMessage] = useState<MessageRead | null>(null);
  // A new channel reaches the list shortly after its first message.
  const channel = useChannels().data?.find(({ id }) => id === message?.channelId);
  const announcement = channel && t('chat.newMessageIn', { name: channel.name });

  useServerEvent((event) => {
    if (event.type !== 'chat.message' && event.type !== 'chat.message_deleted') return;
    if (activeChannelIds.includes(event.message.channelId)) return;
    cacheMessage(queryClient, event.message);
    if (event.message.isDeleted) {
      setMessage((shown) => (shown?.id === event.message.id ? null : shown));
    } else if (event.message.userId !== userId) setMessage(event.message);
  });

  useEffect(() => {
    if (!message) return;
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
    const timer = setTimeout(() => setMessage(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, announcement]);

  if (!channel || activeChannelIds.includes(channel.id)) return null;
  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(180)}
      style={[styles.banner, { top: top + spacing.sm }]}
    >
      <ChannelRow
        channel={{ ...channel, lastMessage: message, unreadCount: 0 }}
        style={styles.row}
        onPress={() => {
          setMessage(null);
          openChannel(channel);
        }}
      />
      <IconButton
        icon="close"
        tone="surface"
        label={t('chat.dismiss')}
        onPress={() => setMessage(null)}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.22)',
  },
  row: { flex: 1 },
}));
