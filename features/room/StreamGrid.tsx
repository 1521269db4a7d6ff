import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type Publisher, StreamTile } from '@/features/streaming';
import type { StreamRead } from '@/lib/api';

import { isFrameVisible, layoutTiles, type Size } from './tileLayout';

const SCROLL_THROTTLE_MS = 200;

interface StreamGridProps {
  streams: StreamRead[];
  publisher: Publisher;
  isShown: boolean;
  isSoundOn: boolean;
}

/** Every tile stays mounted for its sound. Only those in view receive video. */
export function StreamGrid({ streams, publisher, isShown, isSoundOn }: StreamGridProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [scrollOffset, setScrollOffset] = useState(0);
  const [enlargedId, setEnlargedId] = useState<string | null>(null);

  function rankStream({ id, hasVideo }: StreamRead): number {
    if (id === enlargedId) return 0;
    if (!hasVideo) return 3;
    return id === publisher.stream?.id ? 2 : 1;
  }

  function toggleEnlarged(streamId: string): void {
    setEnlargedId(streamId === enlargedId ? null : streamId);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const orderedStreams = [...streams].sort((a, b) => rankStream(a) - rankStream(b));
  const frames = layoutTiles(streams.length, viewport, orderedStreams[0]?.id === enlargedId);
  return (
    <ScrollView
      ref={scrollRef}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      style={styles.grid}
      contentContainerStyle={{ height: Math.max(...frames.map(({ top, height }) => top + height)) }}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
    >
      {streams.map((stream) => {
        const frame = frames[orderedStreams.indexOf(stream)];
        return (
          <StreamTile
            key={stream.id}
            stream={stream}
            publisher={publisher}
            isVisible={isShown && !!frame && isFrameVisible(frame, viewport, scrollOffset)}
            isSoundOn={isSoundOn}
            isEnlarged={stream.id === enlargedId}
            style={[styles.tile, frame]}
            onPress={() => toggleEnlarged(stream.id)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  tile: { position: 'absolute' },
});
