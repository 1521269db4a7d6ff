import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, createThemedStyles, ListRow, Text } from '@/components';
import { radius, spacing } from '@/constants/theme';
import { watchStream } from '@/features/map';
import { useWorkspace } from '@/features/workspace';
import type { SessionRead, StreamRead } from '@/lib/api';
import { formatDateTime, formatTime, joinDetails } from '@/lib/format';
import { useNow } from '@/lib/useNow';

import { formatRelativeTime } from './labels';
import { openSession } from './navigation';

export function SessionRow({ session }: { session: SessionRead }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow(60_000);
  const { id, title, state, startsAt, hostId, hostName } = session;
  const isHosting = hostId === useWorkspace().userId;
  const subtitle =
    state === 'ended'
      ? joinDetails(formatDateTime(startsAt), hostName)
      : joinDetails(
          formatTime(startsAt),
          dayjs(startsAt).isAfter(now) ? formatRelativeTime(startsAt, now) : t('room.notStarted'),
          isHosting && t('sessions.youAreHosting'),
        );

  const date = (
    <View style={styles.date}>
      <Text variant="small" color="onSurfaceVariant" compact>
        {dayjs(startsAt).format('ddd').toUpperCase()}
      </Text>
      <Text variant="heading" compact>
        {dayjs(startsAt).date()}
      </Text>
    </View>
  );
  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        titleLineCount={0}
        subtitle={subtitle}
        leading={date}
        onPress={() => openSession(id)}
      />
    </Card>
  );
}

/** A live stream that belongs to no session. */
export function StreamRow({ stream }: { stream: StreamRead }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ListRow
        title={stream.userName}
        subtitle={joinDetails(
          t('streaming.viewerCount', { count: stream.viewerCount }),
          t('streaming.notRecorded'),
        )}
        leading={<Avatar name={stream.userName} size={52} />}
        trailing={<Badge tone="live" icon="ellipse" label={t('streaming.live')} />}
        onPress={() => watchStream(stream.id)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: spacing.sm, paddingHorizontal: spacing.md },
  date: {
    width: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceVariant,
  },
}));
