import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components';
import { darkColors, palette, spacing } from '@/constants/theme';
import type { StreamRead } from '@/lib/api';

type Interruption = 'connecting' | 'reconnecting' | 'paused' | 'ended';

const ICONS: Partial<Record<Interruption, IconName>> = {
  paused: 'pause-circle-outline',
  ended: 'videocam-off-outline',
};

/** Returns why the server has no media of `stream`, or null while it has. */
export function getInterruption(stream: StreamRead): Interruption | null {
  if (stream.endedAt) return 'ended';
  if (stream.isPaused) return 'paused';
  if (stream.isReconnecting) return 'reconnecting';
  return stream.state === 'starting' ? 'connecting' : null;
}

/** Covers a tile that has no picture to show. */
export function TileNotice({ interruption }: { interruption: Interruption }): ReactNode {
  const { t } = useTranslation();
  const icon = ICONS[interruption];
  return (
    <View style={styles.notice}>
      {icon ? (
        <Icon name={icon} size={20} color="onSurfaceVariant" />
      ) : (
        <ActivityIndicator aria-hidden color={palette.white} />
      )}
      <Text variant="label" compact>
        {t(`streaming.states.${interruption}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    // Keeps the text of a small tile above its name label.
    paddingBottom: spacing.md,
    backgroundColor: darkColors.surface,
  },
});
