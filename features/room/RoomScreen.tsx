import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlwaysDark, Header, QueryPlaceholder, Screen } from '@/components';
import { GoLiveView, useKeepAwake, useLeaveGuard, usePublisher } from '@/features/streaming';
import { OfflineBanner, useWorkspace } from '@/features/workspace';
import { getSessionOptions, type SessionRead } from '@/lib/api';

import { RoomActions } from './RoomActions';
import { RoomHeader } from './RoomHeader';
import { RoomPages } from './RoomPages';
import { usePresence } from './usePresence';

export function RoomScreen(): ReactNode {
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const query = useQuery(getSessionOptions({ client, path: { session_id: sessionId } }));
  if (query.data) return <Room key={sessionId} session={query.data} />;
  return (
    <AlwaysDark>
      <Screen>
        <Header title={t('room.session')} />
        <QueryPlaceholder query={query} />
      </Screen>
    </AlwaysDark>
  );
}

function Room({ session }: { session: SessionRead }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isLive = session.state === 'live';
  const [isCameraRequested, setIsCameraRequested] = useState(false);
  const [isSoundOn, setIsSoundOn] = useState(true);
  const isCameraShown = isCameraRequested && isLive;
  const publisher = usePublisher({
    sessionId: session.id,
    isPreviewing: isCameraShown && isFocused,
    onStartOrStop: () => setIsCameraRequested(false),
  });
  usePresence(session);
  useKeepAwake(isLive);
  useLeaveGuard(!!publisher.stream);

  return (
    <>
      <AlwaysDark>
        <Screen aria-hidden={isCameraShown} style={{ paddingBottom: bottom }}>
          <RoomHeader session={session} />
          <OfflineBanner />
          <RoomPages
            session={session}
            publisher={publisher}
            isShown={isFocused && !isCameraShown}
            isSoundOn={isSoundOn}
          />
          {session.state !== 'ended' && (
            <RoomActions
              session={session}
              publisher={publisher}
              isSoundOn={isSoundOn}
              onToggleSound={() => setIsSoundOn(!isSoundOn)}
              onShowCamera={() => setIsCameraRequested(true)}
            />
          )}
        </Screen>
      </AlwaysDark>
      {isCameraShown && (
        <GoLiveView
          session={session}
          publisher={publisher}
          onClose={() => setIsCameraRequested(false)}
        />
      )}
    </>
  );
}
