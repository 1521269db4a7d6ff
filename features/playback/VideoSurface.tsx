import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { palette } from '@/constants/theme';

import type { Playback } from './usePlayer';

interface VideoSurfaceProps extends Playback {
  hasControls?: boolean;
}

export function VideoSurface({
  player,
  isLoading,
  hasControls = false,
}: VideoSurfaceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.surface}>
      <VideoView player={player} nativeControls={hasControls} style={styles.video} />
      {/* The native controls have their own indicator. */}
      {isLoading && !hasControls && (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.white} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, justifyContent: 'center', backgroundColor: palette.black },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
