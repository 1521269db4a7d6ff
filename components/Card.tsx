import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/constants/theme';

import { createThemedStyles } from './theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
