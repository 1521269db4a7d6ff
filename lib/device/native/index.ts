import type { Device } from '..';
import { nativeCalendar } from './calendar';
import { nativeFiles } from './files';
import { nativeGallery } from './gallery';
import { keepScreenAwake } from './keepAwake';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { NativeCamera } from './NativeCamera';
import { NativePager } from './NativePager';
import { NativeWebView } from './NativeWebView';
import { nativeNetwork } from './network';
import { createPhotoThumbnail } from './photoThumbnail';
import { nativeReminders } from './reminders';
import { nativeSecureStore } from './secureStore';
import { nativeSharing } from './sharing';
import { openSqlite } from './sqlite';
import { createVideoThumbnail, nativeVideo } from './video';
import { nativeWebRtc } from './webrtc';

export const nativeDevice: Device = {
  calendar: nativeCalendar,
  Camera: NativeCamera,
  files: nativeFiles,
  gallery: nativeGallery,
  keepScreenAwake,
  location: nativeLocation,
  map: nativeMap,
  network: nativeNetwork,
  openSqlite,
  Pager: NativePager,
  reminders: nativeReminders,
  secureStore: nativeSecureStore,
  sharing: nativeSharing,
  thumbnails: { createPhotoThumbnail, createVideoThumbnail },
  video: nativeVideo,
  webRtc: nativeWebRtc,
  WebView: NativeWebView,
};
