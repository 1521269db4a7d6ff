import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components';
import { palette, radius } from '@/constants/theme';

interface ShutterButtonProps {
  label: string;
  isRecording: boolean;
  disabled: boolean;
  onPress(): void;
}

export function ShutterButton({
  label,
  isRecording,
  disabled,
  onPress,
}: ShutterButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} style={styles.shutter} onPress={onPress}>
      <View style={isRecording ? styles.stopSquare : styles.ring} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: palette.live,
  },
  ring: {
    width: 62,
    height: 62,
    borderWidth: 5,
    borderRadius: radius.full,
    borderColor: palette.white,
  },
  stopSquare: { width: 30, height: 30, borderRadius: 6, backgroundColor: palette.ink },
});
