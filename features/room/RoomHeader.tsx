import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ElapsedTimeBadge, Header } from '@/components';
import type { SessionRead } from '@/lib/api';
import { formatDateTime } from '@/lib/format';

import { DetailsButton } from './DetailsButton';

export function RoomHeader({ session }: { session: SessionRead }): ReactNode {
  const { t } = useTranslation();
  const { title, endedAt, participants, recordingStartedAt } = session;
  return (
    <Header
      title={title}
      subtitle={
        endedAt
          ? t('room.ended', { time: formatDateTime(endedAt) })
          : t('room.participantCount', { count: participants.length })
      }
    >
      {recordingStartedAt !== null && (
        <ElapsedTimeBadge
          label={t('capture.recording')}
          startTime={Date.parse(recordingStartedAt)}
        />
      )}
      {!endedAt && <DetailsButton session={session} />}
    </Header>
  );
}
