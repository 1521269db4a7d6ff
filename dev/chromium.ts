import type { LaunchOptions } from '@playwright/test';

import { findExecutable } from './backend/prerequisites';

/** The system's Chromium with a synthetic camera and microphone, and WebRTC on loopback. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findExecutable).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      // No interface is enumerated, so the only candidate is the loopback address that MediaMTX sees.
      '--webrtc-ip-handling-policy=default_public_interface_only',
      '--autoplay-policy=no-user-gesture-required',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
