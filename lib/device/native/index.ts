import type { Device } from '..';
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
import { nativeSecureStore } from './secureStore';
import { nativeSharing } from './sharing';
import { openSqlite } from './sqlite';
import { nativeVideo } from './video';
import { createVideoThumbnail } from './videoThumbnail';
import { nativeWebRtc } from './webrtc';

export const nativeDevice: Device = {
  Camera: NativeCamera,
  files: nativeFiles,
  gallery: nativeGallery,
  keepScreenAwake,
  location: nativeLocation,
  map: nativeMap,
  network: nativeNetwork,
  openSqlite,
  Pager: NativePager,
  secureStore: nativeSecureStore,
  sharing: nativeSharing,
  thumbnails: { createPhotoThumbnail, createVideoThumbnail },
  video: nativeVideo,
  webRtc: nativeWebRtc,
  WebView: NativeWebView,
};
