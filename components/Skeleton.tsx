import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, spacing } from '@/constants/theme';

import { createThemedStyles } from './theme';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  return <Animated.View style={[styles.skeleton, !useReducedMotion() && PULSE, style]} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} style={styles.row} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { borderRadius: radius.lg, backgroundColor: colors.outlineVariant },
  list: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  row: { height: 64 },
}));
