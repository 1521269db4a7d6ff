import type { ComponentType } from 'react';

import type { DeviceCalendar } from './calendar';
import type { CameraComponent } from './camera';
import type { FileStore } from './files';
import type { Gallery } from './gallery';
import type { LocationService } from './location';
import type { MapProvider } from './map';
import type { Network } from './network';
import type { PagerProps } from './pager';
import type { Reminders } from './reminders';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';
import type { SqliteConnection } from './sqlite';
import type { ThumbnailGenerator } from './thumbnails';
import type { VideoDecoder } from './video';
import type { WebRtc } from './webrtc';
import type { WebViewProps } from './webView';

/** Everything that the app needs from the phone. The entry point supplies the implementation. */
export interface Device {
  calendar: DeviceCalendar;
  Camera: CameraComponent;
  files: FileStore;
  gallery: Gallery;
  /** Returns a function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
  location: LocationService;
  map: MapProvider;
  network: Network;
  openSqlite(): Promise<SqliteConnection>;
  Pager: ComponentType<PagerProps>;
  reminders: Reminders;
  secureStore: SecureStore;
  sharing: Sharing;
  thumbnails: ThumbnailGenerator;
  video: VideoDecoder;
  webRtc: WebRtc;
  WebView: ComponentType<WebViewProps>;
}
