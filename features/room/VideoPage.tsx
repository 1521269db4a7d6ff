import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, EmptyState, QueryPlaceholder, showErrorToast, Skeleton } from '@/components';
import { spacing } from '@/constants/theme';
import { describeStart } from '@/features/sessions';
import { type Publisher, useStreams } from '@/features/streaming';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import { type SessionRead, startSession } from '@/lib/api';
import { useNow } from '@/lib/useNow';

import { StreamGrid } from './StreamGrid';

const ENDED_TILE_DURATION_MS = 10_000;
const MIN_HEIGHT_FOR_FOOTER = 640;

interface VideoPageProps {
  session: SessionRead;
  publisher: Publisher;
  isShown: boolean;
  isSoundOn: boolean;
}

function NotStartedState({ session }: { session: SessionRead }): ReactNode {
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const canHost = useHasPermission('sessions.host');
  const { mutate: requestStart, isPending } = useMutation({
    mutationFn: () => startSession({ client, path: { session_id: session.id } }),
    onError: showErrorToast,
  });
  return (
    <EmptyState icon="time-outline" title={t('room.notStarted')} message={describeStart(session)}>
      {canHost && (
        <Button
          pill
          tone="live"
          label={t('sessions.start')}
          loading={isPending}
          onPress={() => requestStart()}
        />
      )}
    </EmptyState>
  );
}

function Streams({ session, ...gridProps }: VideoPageProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const query = useStreams(session.id);
  const now = useNow(ENDED_TILE_DURATION_MS / 2);
  const streams = query.data?.filter(
    (stream) =>
      !stream.endedAt ||
      (stream.userId !== userId && now - Date.parse(stream.endedAt) < ENDED_TILE_DURATION_MS),
  );

  if (!streams) {
    return <QueryPlaceholder query={query} skeleton={<Skeleton style={styles.fill} />} />;
  }
  if (streams.length > 0) {
    return <StreamGrid streams={streams} {...gridProps} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      {session.state === 'scheduled' ? (
        <NotStartedState session={session} />
      ) : (
        <EmptyState
          icon="radio-outline"
          title={t('room.noStreamsTitle')}
          message={t('room.noStreamsMessage')}
        />
      )}
    </ScrollView>
  );
}

/** `children` appear below the streams, on screens that have room for them. */
export function VideoPage({ children, ...props }: PropsWithChildren<VideoPageProps>): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.page}>
      <Streams {...props} />
      {height >= MIN_HEIGHT_FOR_FOOTER && children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  fill: { flexGrow: 1 },
});
