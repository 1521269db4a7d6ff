import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';

import { Card } from './Card';
import { Text } from './Text';
import { type ColorName, useColor } from './theme';

interface AgendaCardProps {
  /** The text of the left column. */
  time: string;
  barColor: ColorName;
}

/** An agenda entry: `time`, a coloured bar, then `children` in the same row. */
export function AgendaCard({
  time,
  barColor,
  children,
}: PropsWithChildren<AgendaCardProps>): ReactNode {
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong" compact style={styles.time}>
        {time}
      </Text>
      <View style={[styles.bar, { backgroundColor: useColor(barColor) }]} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  time: { minWidth: 44, flexShrink: 0, fontVariant: ['tabular-nums'] },
  bar: {
    width: 4,
    alignSelf: 'stretch',
    marginVertical: spacing.sm,
    marginRight: spacing.xs,
    borderRadius: radius.full,
  },
});
