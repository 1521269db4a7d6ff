import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components';

const PIN_SIZE = 36;

/** A pin whose tip is at the centre of its parent. */
export function CentrePin(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Icon name="location" size={PIN_SIZE} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_SIZE,
    pointerEvents: 'none',
  },
});
