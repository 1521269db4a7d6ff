import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { PagerProps } from '@/lib/device/pager';

const SWIPE_DISTANCE = 60;

export function BrowserPager({
  pageIndex,
  isSwipeEnabled,
  children,
  onPageChange,
}: PagerProps): ReactNode {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(isSwipeEnabled)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      const nextIndex = pageIndex - Math.sign(translationX);
      if (children[nextIndex]) onPageChange(nextIndex);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.pager}>
        {children.map((page, index) => (
          <div
            key={page.key}
            style={{
              position: 'absolute',
              inset: 0,
              display: 'flex',
              visibility: index === pageIndex ? undefined : 'hidden',
            }}
          >
            {page}
          </div>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
