import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** A row of controls over a photo or the camera, below the status bar. */
export function OverlayHeader({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.header, { top: top + spacing.sm }]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
