import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColor } from './theme';
import { type Tone, TONES } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** Follows `label` in bold. */
  value?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
}

/** A button when it has `onPress`, and a static label otherwise. */
export function Chip({
  label,
  value,
  icon,
  trailingIcon,
  tone = 'neutral',
  style,
  ...props
}: ChipProps): ReactNode {
  const { background, content } = TONES[tone];
  const chip = (
    <View style={[styles.chip, { backgroundColor: useColor(background) }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant={value ? 'caption' : 'label'} color={content} compact>
        {label}
      </Text>
      {!!value && (
        <Text variant="labelStrong" color={content} compact>
          {value}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={14} color={content} />}
    </View>
  );
  if (!props.onPress) return <View style={[styles.target, style]}>{chip}</View>;
  return (
    <Touchable style={[styles.target, style]} {...props}>
      {chip}
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', flexShrink: 1, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
});
