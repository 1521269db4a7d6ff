import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { palette, radius, spacing } from '@/constants/theme';

import { FilmstripFrames } from './FilmstripFrames';
import { HANDLE_WIDTH, type Scrubbing, useScrubGesture } from './useScrubGesture';

const PLAYHEAD_WIDTH = 3;

export function Filmstrip({ uri, ...scrubbing }: Scrubbing & { uri: string }): ReactNode {
  const { t } = useTranslation();
  const { timeline, frame, range, onSeek } = scrubbing;
  const [trackWidth, setTrackWidth] = useState(0);
  const gesture = useScrubGesture(scrubbing, trackWidth);
  const inX = timeline.getFraction(range.inFrame) * trackWidth;
  const outX = Math.max(timeline.getFraction(range.outFrame) * trackWidth, inX);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('clips.filmstrip')}
        aria-valuemin={0}
        aria-valuemax={timeline.frameCount}
        aria-valuenow={frame}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        style={styles.filmstrip}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(
            frame + Math.ceil(timeline.fps) * (nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
      >
        <View
          style={styles.track}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        >
          <FilmstripFrames uri={uri} timeline={timeline} />
          <View style={[styles.excluded, { left: 0, width: inX }]} />
          <View style={[styles.excluded, { left: outX, right: 0 }]} />
          <View style={[styles.selection, { left: inX, right: trackWidth - outX }]} />
          <View style={[styles.grip, { left: inX - HANDLE_WIDTH / 2 }]} />
          <View style={[styles.grip, { left: outX + HANDLE_WIDTH / 2 }]} />
          <View style={[styles.playhead, { left: timeline.getFraction(frame) * trackWidth }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  filmstrip: { paddingHorizontal: HANDLE_WIDTH, paddingVertical: spacing.sm },
  track: { height: 52, pointerEvents: 'none' },
  excluded: { position: 'absolute', top: 0, bottom: 0, backgroundColor: palette.overlay },
  selection: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    marginHorizontal: -HANDLE_WIDTH,
    borderWidth: 3,
    borderLeftWidth: HANDLE_WIDTH,
    borderRightWidth: HANDLE_WIDTH,
    borderRadius: spacing.sm,
    borderColor: palette.live,
  },
  grip: {
    position: 'absolute',
    top: '35%',
    bottom: '35%',
    width: 2,
    marginLeft: -1,
    borderRadius: radius.full,
    backgroundColor: palette.ink,
  },
  playhead: {
    position: 'absolute',
    top: -spacing.sm,
    bottom: -spacing.sm,
    width: PLAYHEAD_WIDTH,
    marginLeft: -PLAYHEAD_WIDTH / 2,
    borderRadius: radius.full,
    backgroundColor: palette.white,
  },
});
