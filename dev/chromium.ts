import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

import { findExecutable } from './backend/prerequisites';
import { ROOT_DIRECTORY } from './backend/processes';
import { getIllustrationPath } from './demo-data/media';

/** Converts an illustration to the raw video that Chromium plays as a camera. */
function writeCameraFile(illustration: string): string {
  const outputPath = path.join(ROOT_DIRECTORY, '.cache', `${illustration}.y4m`);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  const conversion = ['-vf', 'scale=-2:1280,crop=720:1280', '-pix_fmt', 'yuv420p', outputPath];
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-y',
    '-i',
    getIllustrationPath(illustration),
    ...conversion,
  ]);
  return outputPath;
}

/**
 * The system's Chromium with a synthetic camera and microphone, and WebRTC on loopback. The camera
 * shows `illustration`, or a moving test pattern without one.
 */
export function getChromiumOptions(illustration?: string): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findExecutable).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      ...(illustration
        ? [`--use-file-for-fake-video-capture=${writeCameraFile(illustration)}`]
        : []),
      // No interface is enumerated, so the only candidate is the loopback address that MediaMTX sees.
      '--webrtc-ip-handling-policy=default_public_interface_only',
      '--autoplay-policy=no-user-gesture-required',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
