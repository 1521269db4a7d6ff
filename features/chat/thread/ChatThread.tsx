import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, QueryPlaceholder } from '@/components';
import { spacing } from '@/constants/theme';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import type { ChannelRead } from '@/lib/api';
import { type MessageContent, queueMessage } from '@/lib/chat/messageCommands';
import { useIsForeground } from '@/lib/useIsForeground';

import { useRegisterActiveChannel } from '../activeChannels';
import { openChannelCapture } from '../navigation';
import { useChannel } from '../queries';
import { Composer } from './Composer';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { MessageList, type MessageListHandle } from './MessageList';
import { useMessages } from './useMessages';
import { useReadPosition } from './useReadPosition';

interface ChatThreadProps {
  channelId: string;
  /** True while the thread is on screen. Its messages are then marked as read and get no banner. */
  isActive: boolean;
}

function Conversation({
  channel,
  isReading,
}: {
  channel: ChannelRead;
  isReading: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const listRef = useRef<MessageListHandle>(null);
  const canPost = useHasPermission('broadcasts.post') || channel.type !== 'broadcast';
  const { messages, lastSequence, query, loadOlderMessages } = useMessages(channel);
  const unreadAfter = useReadPosition(channel, lastSequence, isReading);

  async function sendMessage(content: MessageContent): Promise<void> {
    await queueMessage(workspace, channel.id, content);
    listRef.current?.scrollToNewest();
  }

  function openCamera(): void {
    // The capture is queued from another screen, and its message should be in view on return.
    listRef.current?.scrollToNewest();
    openChannelCapture(channel.id);
  }

  return (
    <KeyboardAvoidingFrame style={styles.fill}>
      {messages && !!query.error && !query.isPaused && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          message={t('chat.loadFailed')}
          action={{ label: t('common.retry'), onPress: query.refetch }}
          style={styles.banner}
        />
      )}
      <View style={styles.fill}>
        {messages ? (
          <MessageList
            ref={listRef}
            messages={messages}
            unreadAfter={unreadAfter}
            onLoadOlder={loadOlderMessages}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </View>
      <Composer
        channelId={channel.id}
        isReadOnly={!canPost}
        onSend={sendMessage}
        onOpenCamera={openCamera}
      />
    </KeyboardAvoidingFrame>
  );
}

/** The messages and the composer of a channel. It fills its parent and adds no safe-area inset. */
export function ChatThread({ channelId, isActive }: ChatThreadProps): ReactNode {
  const { channel, isSettled, query } = useChannel(channelId);
  const isForeground = useIsForeground();
  useRegisterActiveChannel(channelId, isActive);

  if (!channel) return <QueryPlaceholder query={query} />;
  return (
    <Conversation
      key={channel.id}
      channel={channel}
      isReading={isActive && isForeground && isSettled}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  banner: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
});
