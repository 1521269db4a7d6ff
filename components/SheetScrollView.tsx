import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { CONTROL_HEIGHT, spacing } from '@/constants/theme';

function useIsFullHeight(): boolean {
  const { animatedPosition } = useBottomSheet();
  const [isFullHeight, setIsFullHeight] = useState(false);
  useAnimatedReaction(
    () => animatedPosition.get() <= 0,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsFullHeight, current);
    },
  );
  return isFullHeight;
}

/**
 * Grows its sheet by the height of the keyboard. Once the sheet reaches `topInset`, it scrolls the
 * focused field above the keyboard. The library undoes any scroll while the sheet is still moving.
 */
export function SheetScrollView({
  topInset,
  children,
}: PropsWithChildren<{ topInset: number }>): ReactNode {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const visibleHeight = useSafeAreaFrame().height - topInset - keyboardHeight;
  const isCovered = useIsFullHeight() && keyboardHeight > 0;

  const revealFocusedField = useCallback(() => {
    if (!isCovered || !contentRef.current) return;
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const offset = y + height + CONTROL_HEIGHT - visibleHeight;
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }, [isCovered, visibleHeight]);

  useEffect(revealFocusedField, [revealFocusedField]);

  return (
    <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View
        ref={contentRef}
        style={{ paddingBottom: Math.max(keyboardHeight, bottom) + spacing.page }}
        onFocus={revealFocusedField}
        onLayout={revealFocusedField}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
