import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { palette, radius, spacing } from '@/constants/theme';
import { describeError } from '@/lib/errors';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconButton';
import { Text } from './Text';

const DOTS = [
  { top: 6, left: 8, width: 20, backgroundColor: palette.success },
  { top: 22, right: 0, width: 26, backgroundColor: palette.accent },
  { bottom: 4, left: 0, width: 28, backgroundColor: palette.yellow },
  { bottom: 0, right: 18, width: 16, backgroundColor: palette.live },
];

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** `children` is the one action that leads out of the state. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.illustration}>
        {DOTS.map((dot) => (
          <View key={dot.backgroundColor} style={[styles.dot, dot]} />
        ))}
        <IconCircle icon={icon} size={88} />
      </View>
      <Text variant="subheading" role="heading" centered>
        {title}
      </Text>
      {!!message && (
        <Text color="onSurfaceVariant" centered>
          {message}
        </Text>
      )}
      <View style={styles.action}>{children}</View>
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={describeError(error)}
    >
      <Button pill label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}

export function PermissionDeniedState(props: EmptyStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState {...props}>
      <Button pill label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  illustration: {
    width: 168,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  dot: { position: 'absolute', aspectRatio: 1, borderRadius: radius.full },
  action: { marginTop: spacing.sm },
});
