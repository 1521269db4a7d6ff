import NativeSlider, { type SliderProps } from '@react-native-community/slider';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { useColors } from './theme';

/** Fills the free width of a row. `label` is for screen readers only. */
export function Slider({
  label,
  onSlidingStart,
  onValueChange,
  onSlidingComplete,
  ...props
}: Omit<SliderProps, 'ref'> & { label: string }): ReactNode {
  const colors = useColors();
  const isSlidingRef = useRef(false);

  function handleSlidingStart(value: number): void {
    isSlidingRef.current = true;
    onSlidingStart?.(value);
  }

  function handleValueChange(value: number): void {
    // A screen reader's step is a change of value alone, which no other event completes.
    if (isSlidingRef.current) onValueChange?.(value);
    else onSlidingComplete?.(value);
  }

  function handleSlidingComplete(value: number): void {
    isSlidingRef.current = false;
    onSlidingComplete?.(value);
  }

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
      onSlidingStart={handleSlidingStart}
      onValueChange={handleValueChange}
      onSlidingComplete={handleSlidingComplete}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
