import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';

import { formatTimecode } from './timecode';
import type { Timeline } from './Timeline';

export function FramePosition({
  timeline,
  frame,
}: {
  timeline: Timeline;
  frame: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="title" centered compact style={styles.digits}>
        {formatTimecode(timeline.getElapsedSeconds(frame))}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" centered compact style={styles.digits}>
        {t('clips.framePosition', { frame, frameCount: timeline.frameCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
