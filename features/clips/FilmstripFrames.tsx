import { Image } from 'expo-image';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkColors } from '@/constants/theme';
import { useWorkspace } from '@/features/workspace';

import type { Timeline } from './Timeline';

const TILE_COUNT = 8;

interface FilmstripFramesProps {
  uri: string;
  timeline: Timeline;
}

export const FilmstripFrames = memo(function FilmstripFrames({
  uri,
  timeline,
}: FilmstripFramesProps): ReactNode {
  const { video } = useWorkspace().device;
  const [frameUris, setFrameUris] = useState<Record<number, string | null>>({});

  useEffect(() => {
    let isCancelled = false;
    // One at a time: a phone has few hardware decoders, and the player needs one.
    async function extractFrames(): Promise<void> {
      for (let index = 0; index < TILE_COUNT && !isCancelled; index += 1) {
        const seconds = timeline.getSeconds(timeline.findFrameAtFraction(index / TILE_COUNT));
        // A tile that cannot be decoded stays blank, which does not affect the clip.
        const frameUri = await video.extractFrame(uri, seconds).catch(() => null);
        setFrameUris((uris) => ({ ...uris, [index]: frameUri }));
      }
    }
    void extractFrames();
    return () => {
      isCancelled = true;
    };
  }, [video, uri, timeline]);

  return (
    <View style={styles.frames}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <Image
          key={index}
          source={frameUris[index]}
          cachePolicy="none"
          accessibilityLabel=""
          style={styles.tile}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  frames: { flex: 1, flexDirection: 'row', backgroundColor: darkColors.surfaceVariant },
  tile: { flex: 1 },
});
