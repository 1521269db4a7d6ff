import { useEffect } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';

export function useKeepAwake(isEnabled: boolean): void {
  const device = useDevice();
  useEffect(() => (isEnabled ? device.keepScreenAwake() : undefined), [device, isEnabled]);
}
