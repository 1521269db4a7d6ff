import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { palette, radius } from '@/constants/theme';

import { ListRow, type RowContent } from './ListRow';
import { createThemedStyles } from './theme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

interface SwitchRowProps extends RowContent {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, because the track alone is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));

  function toggleValue(): void {
    void selectionAsync();
    onChange(!value);
  }

  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
    </View>
  );
  return (
    <ListRow role="switch" aria-checked={value} trailing={track} onPress={toggleValue} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radius.full,
    backgroundColor: palette.white,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
