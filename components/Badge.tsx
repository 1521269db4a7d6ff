import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColor } from './theme';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label?: string;
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A small status pill, by default for use on a photo. */
export function Badge({ label, icon, tone = 'overlay', style }: BadgeProps): ReactNode {
  const { background, content } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        label !== undefined && styles.labelled,
        { backgroundColor: useColor(background) },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={12} color={content} />}
      {label !== undefined && (
        <Text variant="smallStrong" color={content} compact>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.full,
  },
  labelled: { flexShrink: 1, paddingHorizontal: spacing.sm - 1 },
});
