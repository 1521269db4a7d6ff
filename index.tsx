import { registerRootComponent } from 'expo';

import { nativeDevice } from '@/lib/device/native';
import { registerBackgroundSync } from '@/lib/device/native/backgroundSync';
import { getRuntime } from '@/lib/workspace/Runtime';
import { Root } from '@/Root';

registerBackgroundSync(async () => (await getRuntime(nativeDevice)).flushOutbox());
registerRootComponent(() => <Root device={nativeDevice} />);
