import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../pager';

export function NativePager({
  pageIndex,
  isSwipeEnabled,
  children,
  onPageChange,
}: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const shownIndexRef = useRef(0);

  useEffect(() => {
    // After a swipe the page is already shown, and setting it would cut the animation short.
    if (pageIndex !== shownIndexRef.current) pagerRef.current?.setPageWithoutAnimation(pageIndex);
    shownIndexRef.current = pageIndex;
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      scrollEnabled={isSwipeEnabled}
      offscreenPageLimit={children.length}
      keyboardDismissMode="on-drag"
      style={styles.pager}
      onPageSelected={({ nativeEvent: { position } }) => {
        shownIndexRef.current = position;
        onPageChange(position);
      }}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
