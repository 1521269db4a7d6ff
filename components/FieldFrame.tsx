import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { palette, radius } from '@/constants/theme';

import { Text } from './Text';
import { createThemedStyles } from './theme';

interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
}

/** The label, outline and message around a form control. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  const styles = useStyles();
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <View style={[styles.outline, isFocused && styles.focused, !!error && styles.invalid]}>
        {children}
      </View>
      {!!message && (
        <Text
          variant="caption"
          color={error ? 'error' : 'onSurfaceVariant'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  outline: {
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: colors.error },
}));
