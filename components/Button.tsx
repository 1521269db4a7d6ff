import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColor } from './theme';
import { type Tone, TONES } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** A smaller, fully rounded button for headers and rows. */
  pill?: boolean;
  loading?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'primary',
  pill,
  loading,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { background, content } = TONES[tone];
  const backgroundColor = useColor(background);
  const contentColor = useColor(content);
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        pill && styles.pill,
        tone === 'link' && styles.link,
        { backgroundColor },
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden size={18} color={contentColor} />}
      {!loading && icon && <Icon name={icon} size={20} color={content} />}
      <Text variant={pill ? 'bodyStrong' : 'subheading'} color={content} compact={pill} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
  },
  pill: { minHeight: MIN_TOUCH_SIZE, borderRadius: radius.full },
  link: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
