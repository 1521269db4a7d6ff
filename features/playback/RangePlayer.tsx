import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Slider, Text } from '@/components';
import { spacing } from '@/constants/theme';
import { formatDuration } from '@/lib/format';
import type { TimeRange } from '@/lib/library/types';

import { PlayButton } from './PlayButton';
import { useRangePlayer } from './useRangePlayer';
import type { PlayableSource } from './VideoSourceLoader';
import { VideoSurface } from './VideoSurface';

/** Has its own controls, because the native ones would show the whole file. */
export function RangePlayer({
  source: { uri, onError },
  range,
}: {
  source: PlayableSource;
  range: TimeRange;
}): ReactNode {
  const { t } = useTranslation();
  const playback = useRangePlayer(uri, range, { autoplay: true, onError });
  const durationSeconds = range.endSeconds - range.startSeconds;
  const elapsedSeconds = Math.max(playback.seconds - range.startSeconds, 0);
  const pausePlayback = (): void => playback.pauseAt(playback.seconds);
  return (
    <>
      <VideoSurface player={playback.player} isLoading={playback.isLoading} />
      <View style={styles.controls}>
        <PlayButton
          isPlaying={playback.isPlaying}
          onPlay={playback.playRange}
          onPause={pausePlayback}
        />
        <Slider
          label={t('playback.position')}
          value={elapsedSeconds}
          maximumValue={durationSeconds}
          onSlidingStart={pausePlayback}
          onSlidingComplete={(value) => playback.pauseAt(range.startSeconds + value)}
        />
        <Text variant="caption" compact style={styles.time}>
          {formatDuration(elapsedSeconds * 1000)} / {formatDuration(durationSeconds * 1000)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.page },
  time: { fontVariant: ['tabular-nums'] },
});
