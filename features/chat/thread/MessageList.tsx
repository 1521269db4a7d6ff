import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  useTransition,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button, EmptyState, IconButton } from '@/components';
import { spacing } from '@/constants/theme';
import { useWorkspace } from '@/features/workspace';
import type { ThreadMessage } from '@/lib/chat/mergeMessages';

import { MessageRow } from './MessageRow';
import { buildThreadRows, type ThreadRow } from './threadRows';

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 120;

export interface MessageListHandle {
  scrollToNewest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  messages: ThreadMessage[];
  unreadAfter: number;
  onLoadOlder(): Promise<void>;
}

/** The list is inverted, so older pages are appended and the scroll position does not move. */
export function MessageList({
  ref,
  messages,
  unreadAfter,
  onLoadOlder,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [isLoadingOlder, startLoading] = useTransition();
  const rows = useMemo(
    () => buildThreadRows(messages, userId, unreadAfter).reverse(),
    [messages, userId, unreadAfter],
  );
  const [oldest] = messages;

  function scrollToNewest(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  useImperativeHandle(ref, () => ({ scrollToNewest }));

  if (!oldest) {
    return <EmptyState icon="chatbubble-ellipses-outline" title={t('chat.noMessages')} />;
  }

  const hasOlder = !oldest.pending && oldest.sequence > 1;
  function loadOlderMessages(): void {
    if (hasOlder) startLoading(onLoadOlder);
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        role="log"
        data={rows}
        keyExtractor={(row) => row.message.id}
        renderItem={({ item }) => <MessageRow {...item} />}
        initialNumToRender={20}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          hasOlder ? (
            <Button
              pill
              tone="link"
              label={t('chat.earlierMessages')}
              loading={isLoadingOlder}
              style={styles.olderButton}
              onPress={loadOlderMessages}
            />
          ) : null
        }
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsFollowing(nativeEvent.contentOffset.y < FOLLOW_DISTANCE)
        }
      />
      {!isFollowing && (
        <IconButton
          icon="chevron-down"
          tone="inverse"
          label={t('chat.scrollToNewest')}
          style={styles.newestButton}
          onPress={scrollToNewest}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  olderButton: { alignSelf: 'center' },
  newestButton: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
});
