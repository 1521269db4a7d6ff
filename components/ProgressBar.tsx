import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { palette, radius } from '@/constants/theme';

import { createThemedStyles } from './theme';

/** `progress` is from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        color={palette.accent}
        style={styles.track}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.outlineVariant },
}));
