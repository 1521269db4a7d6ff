import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { palette } from '@/constants/theme';

import type { WebViewProps } from '../webView';

// A top-level page is its own parent, so `parent.postMessage` raises the event on its own window.
const FORWARD_MESSAGES_SCRIPT = `window.onmessage = (event) => {
  if (event.source === window) window.ReactNativeWebView.postMessage(event.data);
}; true;`;

export function NativeWebView({
  ref,
  url,
  label,
  onLoad,
  onError,
  onMessage,
}: WebViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(
    ref,
    () => ({
      // The library's own `postMessage` targets `window` on iOS but `document` on Android.
      postMessage: (data) =>
        webViewRef.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}));`,
        ),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      aria-label={label}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      style={styles.webView}
      onShouldStartLoadWithRequest={(request) => request.url === new URL(url).href}
      onLoad={() => {
        webViewRef.current?.injectJavaScript(FORWARD_MESSAGES_SCRIPT);
        onLoad();
      }}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: palette.transparent },
});
