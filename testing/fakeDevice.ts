import type { Device } from '@/lib/device';

import { FakeFiles } from './FakeFiles';
import { createFakeMap } from './fakeMap';
import { findServer } from './FakeServer';
import { createFakeWebRtc } from './fakeWebRtc';
import { openMemorySqlite } from './sqlite';

function createFakeSecureStore() {
  const items = new Map<string, string>();
  const store = {
    items,
    isLocked: false,
    getItem: async (key) => getUnlockedItems().get(key) ?? null,
    setItem: async (key, value) => void getUnlockedItems().set(key, value),
    deleteItem: async (key) => void getUnlockedItems().delete(key),
  };
  function getUnlockedItems() {
    if (store.isLocked) throw new Error('The keychain is locked.');
    return items;
  }
  return store;
}

function createFakeNetwork() {
  const listeners = new Set<Function>();
  return {
    setCellular: (isCellular) => listeners.forEach((listener) => listener({ isCellular })),
    watchState(listener) {
      listeners.add(listener);
      listener({ isCellular: false });
      return () => listeners.delete(listener);
    },
    postForm: async ({ url, headers, fields, file }) =>
      findServer(url).receiveRequest('POST', url, headers, {
        ...fields,
        [file.fieldName]: file.bytes,
      }),
    openSocket: (url) => findServer(url).openSocket(url),
  };
}

function createFakeLocation() {
  const listeners = new Set<Function>();
  async function watchPosition(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return {
    listeners,
    emitPosition: (fields) =>
      listeners.forEach((listener) => listener({ accuracyM: 4, timestamp: Date.now(), ...fields })),
    watchPosition,
    watchPositionInBackground: watchPosition,
  };
}

/** A phone in memory. Its storage survives a restart of the runtime. */
export function createFakeDevice() {
  const files = new FakeFiles();
  const sqlite = openMemorySqlite();
  async function createThumbnail() {
    const uri = await files.writeTemporaryFile('thumbnail.jpg', Buffer.from('thumbnail'));
    return { uri, source: { width: 400, height: 300, durationMs: null } };
  }
  return {
    calendar: { addEntry: jest.fn(async () => true) },
    Camera: () => null,
    files,
    gallery: {
      requestAccess: jest.fn(async () => true),
      listItems: jest.fn(async () => []),
      readOriginal: jest.fn(),
      saveFile: jest.fn(),
    },
    keepScreenAwake: () => () => {},
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    openSqlite: () => sqlite,
    Pager: ({ children }) => children,
    reminders: {
      requestAccess: async () => true,
      scheduleReminder: jest.fn(),
      cancelReminder: jest.fn(),
    },
    secureStore: createFakeSecureStore(),
    sharing: { shareFile: jest.fn(), openFile: jest.fn() },
    thumbnails: { createPhotoThumbnail: createThumbnail, createVideoThumbnail: createThumbnail },
    video: {
      canPlayFormat: () => true,
      readTiming: async () => ({ fps: 30, durationSeconds: 10 }),
      extractFrame: () => files.writeTemporaryFile('frame.jpg', Buffer.from('frame')),
    },
    webRtc: createFakeWebRtc(),
    WebView: () => null,
  } satisfies Device;
}
