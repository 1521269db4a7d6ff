import { type ReactNode, useRef, useState } from 'react';
import type { View, ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/**
 * Keeps its content above the keyboard. The library's `automaticOffset` finds only a view that is
 * in the window at its layout, which a pager's hidden page on iOS is not. `measure` needs no window.
 */
export function KeyboardAvoidingFrame(props: Pick<ViewProps, 'children' | 'style'>): ReactNode {
  const frameRef = useRef<View>(null);
  const [parentPageY, setParentPageY] = useState(0);

  function measureParent(): void {
    frameRef.current?.measure((_x, y, _width, _height, _pageX, pageY) => setParentPageY(pageY - y));
  }

  return (
    <KeyboardAvoidingView
      ref={frameRef}
      behavior="padding"
      keyboardVerticalOffset={parentPageY}
      onLayout={measureParent}
      {...props}
    />
  );
}
