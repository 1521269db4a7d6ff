import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

import type { WebViewProps } from '@/lib/device/webView';

export function BrowserWebView({ ref, url, label, onLoad, onMessage }: WebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, url) }),
    [url],
  );

  useEffect(() => {
    function forwardMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe ref={frameRef} src={url} title={label} style={{ flex: 1, border: 0 }} onLoad={onLoad} />
  );
}
