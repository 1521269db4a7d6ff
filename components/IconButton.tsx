import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColor } from './theme';
import { type Tone, TONES } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

interface IconButtonProps extends IconCircleProps, TouchableProps {
  label: string;
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = MIN_TOUCH_SIZE,
}: IconCircleProps): ReactNode {
  const { background, content } = TONES[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: useColor(background) }]}
    >
      <Icon
        name={icon}
        color={content}
        size={background === 'transparent' ? 26 : Math.round(size * 0.46)}
      />
    </View>
  );
}

/** A round button whose `label` is for screen readers only. */
export function IconButton({ icon, tone, size, label, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props}>
      <IconCircle icon={icon} tone={tone} size={size} />
    </Touchable>
  );
}

/** A round button with its `label` below it. */
export function ToolButton({
  icon,
  tone,
  size = 50,
  label,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable style={[styles.tool, style]} {...props}>
      <IconCircle icon={icon} tone={tone} size={size} />
      <Text variant="label" compact numberOfLines={2} centered style={styles.toolLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  tool: { flex: 1, alignItems: 'center', gap: spacing.xs },
  toolLabel: { fontSize: 12, lineHeight: 16 },
});
