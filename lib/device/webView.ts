import type { Ref } from 'react';

export interface WebViewHandle {
  /** Delivers `data` as a `message` event on the page's window. */
  postMessage(data: string): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  url: string;
  label: string;
  onLoad(): void;
  /** The page failed to load, or its process was terminated. */
  onError(): void;
  /** Receives what the page passes to `parent.postMessage` after it has loaded. */
  onMessage(data: string): void;
}
