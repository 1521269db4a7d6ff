import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Text, Touchable } from '@/components';
import { MIN_TOUCH_SIZE, palette, radius, spacing } from '@/constants/theme';
import { ServerImage } from '@/features/workspace';
import type { ParticipantRead, SessionRead } from '@/lib/api';
import { useNow } from '@/lib/useNow';

import { formatRelativeTime } from './labels';
import { openSession } from './navigation';

const MAX_AVATAR_COUNT = 3;

function ParticipantStack({ participants }: { participants: ParticipantRead[] }): ReactNode {
  const hiddenCount = participants.length - MAX_AVATAR_COUNT;
  return (
    <View style={styles.participants}>
      {participants.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }) => (
        <View key={userId} style={styles.avatar}>
          <Avatar name={displayName} size={36} outlined />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="labelStrong" color="white" compact style={styles.hiddenCount}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

export function LiveSessionCard({ session }: { session: SessionRead }): ReactNode {
  const { t } = useTranslation();
  const { id, title, coverAssetId, streamCount, startedAt, startsAt, participants } = session;
  const startTime = formatRelativeTime(startedAt ?? startsAt, useNow(30_000));
  return (
    <Touchable
      aria-label={t('sessions.joinNamed', { title })}
      style={styles.card}
      onPress={() => openSession(id)}
    >
      <LinearGradient
        colors={[palette.accent, palette.live]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0.6 }}
        style={StyleSheet.absoluteFill}
      />
      {coverAssetId !== null && (
        <ServerImage
          path={`/assets/${coverAssetId}/preview`}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        colors={[`${palette.black}00`, `${palette.black}CC`]}
        locations={[0.3, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badges}>
        <Badge tone="live" icon="ellipse" label={t('streaming.live')} />
        {streamCount > 0 && <Badge label={t('sessions.streamCount', { count: streamCount })} />}
      </View>
      <Text variant="heading" color="white" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" color="white">
        {t('sessions.started', { time: startTime })}
      </Text>
      <View style={styles.footer}>
        <ParticipantStack participants={participants} />
        <View style={styles.join}>
          <Text variant="subheading" color="ink" compact>
            {t('sessions.join')}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 280,
    marginBottom: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: palette.ink,
  },
  badges: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginBottom: spacing.lg,
  },
  footer: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.md },
  participants: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  avatar: { marginRight: -spacing.sm },
  hiddenCount: { marginLeft: spacing.lg },
  join: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    borderRadius: radius.full,
    backgroundColor: palette.white,
  },
});
