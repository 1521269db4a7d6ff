import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColor } from './theme';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, tone = 'neutral', action, style }: BannerProps): ReactNode {
  const { background, content } = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: useColor(background) }, style]}
    >
      <Icon name={icon} size={18} color={content} />
      <Text variant="label" color={content} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={() => action.onPress()}>
          <Text
            variant="bodyStrong"
            color={tone === 'neutral' ? 'onPrimaryContainer' : content}
            compact
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
