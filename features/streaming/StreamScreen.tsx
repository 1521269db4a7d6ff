import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AlwaysDark,
  Button,
  ElapsedTimeBadge,
  Header,
  IconButton,
  QueryPlaceholder,
  Screen,
  ScreenFooter,
  Text,
} from '@/components';
import { useWorkspace } from '@/features/workspace';
import type { StreamRead } from '@/lib/api';
import { joinDetails } from '@/lib/format';
import { useIsMicrophoneLive } from '@/lib/streaming/liveInputs';

import { StreamLabel } from './StreamLabel';
import { StreamPicture } from './StreamPicture';
import { useStream } from './streamQueries';
import { useKeepAwake } from './useKeepAwake';
import { useReception } from './useReception';
import { useStreamMenu } from './useStreamMenu';

/** Watches one stream outside a room. */
export function StreamScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useStream(useLocalSearchParams<{ streamId: string }>().streamId);
  return (
    <AlwaysDark>
      <Screen>
        {query.data ? (
          <StreamViewer stream={query.data} />
        ) : (
          <>
            <Header title={t('streaming.liveStream')} />
            <QueryPlaceholder query={query} />
          </>
        )}
      </Screen>
    </AlwaysDark>
  );
}

function StreamViewer({ stream }: { stream: StreamRead }): ReactNode {
  const { t } = useTranslation();
  const playback = {
    isVisible: useIsFocused(),
    isAudible: stream.userId !== useWorkspace().userId,
  };
  const isPublishing = useIsMicrophoneLive();
  const reception = useReception(stream, {
    ...playback,
    isPublishing,
    startsWithHls: !isPublishing,
  });
  const showMenu = useStreamMenu(stream, reception);
  const { sessionId, endedAt } = stream;
  useKeepAwake(!endedAt);

  return (
    <>
      <Header title={stream.userName}>
        {!endedAt && (
          <>
            <ElapsedTimeBadge
              label={t('streaming.live')}
              startTime={Date.parse(stream.createdAt)}
            />
            <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={showMenu} />
          </>
        )}
      </Header>
      <View style={styles.picture}>
        <StreamPicture stream={stream} reception={reception} fit="contain" {...playback} />
        {!endedAt && <StreamLabel stream={stream} name={stream.userName} />}
      </View>
      <ScreenFooter>
        <Text variant="caption" color="onSurfaceVariant" centered>
          {joinDetails(
            !endedAt && t('streaming.viewerCount', { count: stream.viewerCount }),
            !sessionId && t('streaming.notRecorded'),
          )}
        </Text>
        {sessionId !== null && (
          <Button
            tone="inverse"
            label={t('streaming.openSession')}
            onPress={() =>
              router.dismissTo({ pathname: '/sessions/[sessionId]', params: { sessionId } })
            }
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
});
