import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';
import { useColors } from './theme';

/** For media, which has no shape that a skeleton could show. */
export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <View aria-live="polite" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={useColors().onSurface} />
      <Text color="onSurfaceVariant" centered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.page },
});
