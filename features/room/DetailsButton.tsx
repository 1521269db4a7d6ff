import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Button, IconButton, ListRow, Sheet, showErrorToast } from '@/components';
import { SessionFormSheet } from '@/features/sessions';
import { useStreams } from '@/features/streaming';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import type { SessionRead } from '@/lib/api';
import { joinDetails } from '@/lib/format';

import { requestSessionClosure } from './sessionCommands';

function ParticipantList({ session }: { session: SessionRead }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const streams = useStreams(session.id).data ?? [];
  return (
    <View>
      {session.participants.map(({ userId, displayName }) => {
        const stream = streams.find(
          (candidate) => candidate.userId === userId && !candidate.endedAt,
        );
        return (
          <ListRow
            key={userId}
            title={displayName}
            value={joinDetails(
              userId === workspace.userId && t('common.you'),
              userId === session.hostId && t('room.host'),
            )}
            leading={<Avatar name={displayName} />}
            trailing={
              stream && (
                <Badge
                  tone="live"
                  icon={stream.isMuted ? 'mic-off' : 'mic'}
                  label={t('streaming.live')}
                />
              )
            }
          />
        );
      })}
    </View>
  );
}

/** Opens the participant list, which also holds the host's actions on the session. */
export function DetailsButton({ session }: { session: SessionRead }): ReactNode {
  const { t } = useTranslation();
  const { client, userId } = useWorkspace();
  const [sheet, setSheet] = useState<'details' | 'form' | null>(null);
  const canHost = useHasPermission('sessions.host');
  const canEdit = useHasPermission('content.manage_all') || (canHost && session.hostId === userId);
  const isLive = session.state === 'live';

  function closeSession(): void {
    setSheet(null);
    requestSessionClosure(client, session).catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon="people-outline"

        label={t('room.participants')}
        onPress={() => setSheet('details')}
      />
      {sheet === 'details' && (
        <Sheet
          title={t('room.participantCount', { count: session.participants.length })}
          onClose={() => setSheet(null)}
        >
          <ParticipantList session={session} />
          {canEdit && (
            <Button tone="neutral" label={t('sessions.edit')} onPress={() => setSheet('form')} />
          )}
          {(isLive ? canHost : canEdit) && (
            <Button
              tone="warning"
              label={t(isLive ? 'room.end.action' : 'room.cancel.action')}
              onPress={closeSession}
            />
          )}
        </Sheet>
      )}
      {sheet === 'form' && <SessionFormSheet session={session} onClose={() => setSheet(null)} />}
    </>
  );
}
