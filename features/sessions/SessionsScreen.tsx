import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  QueryPlaceholder,
  Screen,
  SectionTitle,
  TabHeader,
  useContentStyle,
} from '@/components';
import { useStreams } from '@/features/streaming';
import {
  OfflineBanner,
  useHasPermission,
  usePullToRefresh,
  useWorkspace,
} from '@/features/workspace';
import { listSessionsInfiniteOptions } from '@/lib/api';
import { cursorPaging, loadNextPage } from '@/lib/api/pagination';

import { LiveSessionCard } from './LiveSessionCard';
import { SessionFormSheet } from './SessionFormSheet';
import { SessionRow, StreamRow } from './SessionRows';
import { useSessions } from './useSessions';

export function SessionsScreen(): ReactNode {
  const { t } = useTranslation();
  const canHost = useHasPermission('sessions.host');
  const [isCreating, setIsCreating] = useState(false);
  const goLive = {
    icon: 'radio-outline',
    tone: 'live',
    label: t('streaming.goLive'),
    onPress: () => router.push('/go-live'),
  } as const;
  return (
    <Screen>
      <TabHeader title={t('sessions.title')}>
        {canHost ? (
          <>
            <IconButton {...goLive} />
            <Button
              pill
              tone="inverse"
              label={t('sessions.create')}
              onPress={() => setIsCreating(true)}
            />
          </>
        ) : (
          <Button pill {...goLive} />
        )}
      </TabHeader>
      <OfflineBanner />
      <SessionList
        emptyAction={
          canHost && <Button pill label={t('sessions.new')} onPress={() => setIsCreating(true)} />
        }
      />
      {isCreating && <SessionFormSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

function SessionList({ emptyAction }: { emptyAction: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const contentStyle = useContentStyle();
  const pullToRefresh = usePullToRefresh();
  const live = useSessions({ state: 'live' });
  const upcoming = useSessions({ state: 'scheduled' });
  const past = useInfiniteQuery({
    ...listSessionsInfiniteOptions({ client, query: { state: 'ended' } }),
    ...cursorPaging,
  });
  const streams =
    useStreams().data?.filter(({ sessionId, endedAt }) => !sessionId && !endedAt) ?? [];

  if (!live.data) return <QueryPlaceholder query={live} />;
  if (!upcoming.data) return <QueryPlaceholder query={upcoming} />;
  if (!past.data && !past.isPaused) return <QueryPlaceholder query={past} />;
  const pastSessions = past.data?.pages.flatMap((page) => page.items) ?? [];

  const header = (
    <>
      {live.data.map((session) => (
        <LiveSessionCard key={session.id} session={session} />
      ))}
      {streams.map((stream) => (
        <StreamRow key={stream.id} stream={stream} />
      ))}
      {upcoming.data.length > 0 && <SectionTitle title={t('sessions.upcoming')} />}
      {upcoming.data.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {live.data.length + streams.length + upcoming.data.length === 0 && (
        <EmptyState
          icon="videocam-outline"
          title={t('sessions.emptyTitle')}
          message={t('sessions.emptyMessage')}
        >
          {emptyAction}
        </EmptyState>
      )}
      {pastSessions.length > 0 && <SectionTitle title={t('sessions.pastTitle')} />}
    </>
  );

  return (
    <FlashList
      data={pastSessions}
      keyExtractor={(session) => session.id}
      renderItem={({ item }) => <SessionRow session={item} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={pastSessions.length === 0 && styles.fill}
      contentContainerStyle={contentStyle}
      // A session that goes live must appear at the top, not above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => loadNextPage(past)}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
