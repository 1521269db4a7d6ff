import type { Device } from '..';
import { nativeFiles } from './files';
import { nativeGallery } from './gallery';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { NativeCamera } from './NativeCamera';
import { nativeNetwork } from './network';
import { createPhotoThumbnail } from './photoThumbnail';
import { nativeSecureStore } from './secureStore';
import { nativeSharing } from './sharing';
import { openSqlite } from './sqlite';
import { createVideoThumbnail } from './videoThumbnail';

export const nativeDevice: Device = {
  Camera: NativeCamera,
  files: nativeFiles,
  gallery: nativeGallery,
  location: nativeLocation,
  map: nativeMap,
  network: nativeNetwork,
  openSqlite,
  secureStore: nativeSecureStore,
  sharing: nativeSharing,
  thumbnails: { createPhotoThumbnail, createVideoThumbnail },
};
