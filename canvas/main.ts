import type { CanvasCommand, CanvasMessage } from '@/lib/canvasBridge';

import { CanvasPage } from './CanvasPage';
import { FONT_FAMILY } from './shapes';

// Konva measures text once, so nothing is drawn before the font is available.
const fontLoading = Promise.allSettled([document.fonts.load(`1em ${FONT_FAMILY}`)]);
let page: CanvasPage | undefined;

function postToApp(message: CanvasMessage): void {
  parent.postMessage(JSON.stringify(message), '*');
}

window.addEventListener('message', async ({ source, data }: MessageEvent<string>) => {
  // Events that the native web view injects have no source.
  if (source && source !== parent) return;
  const command: CanvasCommand = JSON.parse(data);
  await fontLoading;
  if (command.type === 'configure') page ??= new CanvasPage(command.settings, postToApp);
  page?.runCommand(command);
});
