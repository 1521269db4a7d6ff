import { useCallback, useEffect, useRef, useState } from 'react';

import { showToast } from '@/components';
import {
  type CanvasCommand,
  type CanvasSettings,
  type CanvasStatus,
  zCanvasMessage,
} from '@/lib/canvasBridge';
import type { WebViewHandle, WebViewProps } from '@/lib/device/webView';
import { describeErrorCode } from '@/lib/errors';

interface CanvasListeners {
  onTextRequested(position: [number, number]): void;
  onSnapshot(jpegBase64: string): void;
}

interface CanvasBridge {
  /** Undefined until the page first reports. */
  status?: CanvasStatus;
  webViewProps: Pick<WebViewProps, 'ref' | 'onLoad' | 'onMessage'>;
  sendCommand(command: CanvasCommand): void;
}

/** Exchanges messages with the canvas page, and sends it `settings` whenever they change. */
export function useCanvasBridge(
  settings: CanvasSettings,
  listeners: CanvasListeners,
): CanvasBridge {
  const ref = useRef<WebViewHandle>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [status, setStatus] = useState<CanvasStatus>();
  const sendCommand = useCallback(
    (command: CanvasCommand) => ref.current?.postMessage(JSON.stringify(command)),
    [],
  );

  useEffect(() => {
    if (loadCount > 0) sendCommand({ type: 'configure', settings });
  }, [sendCommand, settings, loadCount]);

  function handleMessage(data: string): void {
    // The server may be newer than the app, and its page may send types that the app lacks.
    const { data: message } = zCanvasMessage.safeParse(JSON.parse(data));
    switch (message?.type) {
      case 'status':
        return setStatus(message);
      case 'refused':
        return showToast(describeErrorCode(message.code));
      case 'textRequested':
        return listeners.onTextRequested(message.position);
      case 'snapshot':
        return listeners.onSnapshot(message.jpegBase64);
    }
  }

  return {
    status,
    sendCommand,
    webViewProps: {
      ref,
      onLoad: () => setLoadCount((count) => count + 1),
      onMessage: handleMessage,
    },
  };
}
