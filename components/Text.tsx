import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { COMPACT_FONT_SCALE, typography } from '@/constants/theme';

import { type ColorName, useColor } from './theme';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
  /** One line with limited scaling, for text inside a control of fixed size. */
  compact?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  centered,
  compact,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={compact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      numberOfLines={compact ? 1 : undefined}
      style={[
        typography[variant],
        { color: useColor(color) },
        styles.text,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
