import { registerRootComponent } from 'expo';

import { nativeDevice } from '@/lib/device/native';
import { registerBackgroundSync } from '@/lib/device/native/backgroundSync';
import { listCameraFiles } from '@/lib/device/native/cameraFiles';
import { getRuntime } from '@/lib/workspace/Runtime';
import { Root } from '@/Root';

async function recoverCaptures(): Promise<void> {
  // No view is mounted yet, so the camera is writing none of these files.
  const cameraFiles = listCameraFiles();
  await (await getRuntime(nativeDevice)).recoverCaptures(cameraFiles);
}

void recoverCaptures();
registerBackgroundSync(async () => (await getRuntime(nativeDevice)).flushOutbox());
registerRootComponent(() => <Root device={nativeDevice} />);
