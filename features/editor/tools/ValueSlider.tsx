import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Slider, Text } from '@/components';

interface ValueSliderProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  formatValue(value: number): string;
  /** Called during a drag, and with null when the drag ends on its initial value. */
  onPreview?(value: number | null): void;
  /** Called once, when a drag ends on another value. */
  onChange(value: number): void;
}

export function ValueSlider({
  label,
  value,
  range,
  formatValue,
  onPreview,
  onChange,
}: ValueSliderProps): ReactNode {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  function previewValue(nextValue: number): void {
    const changedValue = nextValue === value ? null : nextValue;
    setDraggedValue(changedValue);
    onPreview?.(changedValue);
  }

  function finishDrag(finalValue: number): void {
    setDraggedValue(null);
    if (finalValue === value) onPreview?.(null);
    else onChange(finalValue);
  }

  return (
    <>
      <Slider
        label={label}
        value={value}
        step={1}
        minimumValue={range.min}
        maximumValue={range.max}
        onValueChange={previewValue}
        onSlidingComplete={finishDrag}
      />
      <Text variant="caption" color="onSurfaceVariant" compact style={styles.value}>
        {formatValue(draggedValue ?? value)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
