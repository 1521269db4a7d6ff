import NativeSlider, { type SliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { useColors } from './theme';

/** Fills the free width of a row. `label` is for screen readers only. */
export function Slider({
  label,
  ...props
}: Omit<SliderProps, 'ref'> & { label: string }): ReactNode {
  const colors = useColors();
  return (
    <NativeSlider
      aria-label={label}
      // The native prop is an integer.
      aria-valuenow={Math.round(props.value ?? 0)}
      tapToSeek
      minimumTrackTintColor={colors.onSurface}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.onSurface}
      style={styles.slider}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
