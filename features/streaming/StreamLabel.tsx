import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { palette, radius, spacing } from '@/constants/theme';
import type { StreamRead } from '@/lib/api';

/** The publisher's name between the microphone and location indicators, in a tile's corner. */
export function StreamLabel({ stream, name }: { stream: StreamRead; name: string }): ReactNode {
  return (
    <View style={styles.label}>
      {!stream.endedAt && (
        <Icon
          name={stream.isMuted ? 'mic-off' : 'mic'}
          size={13}
          color={stream.isMuted ? 'live' : 'white'}
        />
      )}
      <Text variant="smallStrong" color="white" compact>
        {name}
      </Text>
      {!stream.endedAt && stream.withLocation && <Icon name="location" size={13} color="success" />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '88%',
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: palette.overlay,
  },
});
