import type { ComponentType } from 'react';

import type { Device } from '@/lib/device';
import { keepScreenAwake } from '@/lib/device/native/keepAwake';
import { createPhotoThumbnail } from '@/lib/device/native/photoThumbnail';
import { openSqlite } from '@/lib/device/native/sqlite';
import { Root } from '@/Root';

import { BrowserCamera } from './stand-ins/BrowserCamera';
import { BrowserPager } from './stand-ins/BrowserPager';
import { BrowserWebView } from './stand-ins/BrowserWebView';
import { browserCalendar } from './stand-ins/calendar';
import { browserGallery, browserSharing } from './stand-ins/downloads';
import { openBrowserFiles } from './stand-ins/files';
import { browserLocation } from './stand-ins/location';
import { browserMap } from './stand-ins/map';
import { browserNetwork } from './stand-ins/network';
import { browserReminders } from './stand-ins/reminders';
import { browserSecureStore } from './stand-ins/secureStore';
import { browserVideo, createVideoThumbnail } from './stand-ins/video';
import { browserWebRtc } from './stand-ins/webrtc';

export async function createPreviewApp(): Promise<ComponentType> {
  const device: Device = {
    calendar: browserCalendar,
    Camera: BrowserCamera,
    files: await openBrowserFiles(),
    gallery: browserGallery,
    keepScreenAwake,
    location: browserLocation,
    map: browserMap,
    network: browserNetwork,
    openSqlite,
    Pager: BrowserPager,
    reminders: browserReminders,
    secureStore: browserSecureStore,
    sharing: browserSharing,
    thumbnails: { createPhotoThumbnail, createVideoThumbnail },
    video: browserVideo,
    webRtc: browserWebRtc,
    WebView: BrowserWebView,
  };
  return function PreviewApp() {
    return <Root device={device} />;
  };
}
