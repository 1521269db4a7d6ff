import './consoleFilter';
import './phoneViewport';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

async function startPreview(): Promise<void> {
  // Skia binds to CanvasKit when it is first imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { createPreviewApp } = await import('./PreviewApp');
  registerRootComponent(await createPreviewApp());
}

// The sign-in popup only hands its URL to the window that opened it.
if (!window.opener || maybeCompleteAuthSession().type !== 'success') void startPreview();
