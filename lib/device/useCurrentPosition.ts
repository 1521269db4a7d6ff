import { enableNetworkProviderAsync, hasServicesEnabledAsync } from 'expo-location';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { useDevice } from './DeviceContext';
import { getRemainingFreshnessMs, type Position, subscribeToPosition } from './location';
import { type PermissionStatus, useDevicePermission } from './useDevicePermission';

/** Shows Android's dialog that switches location on, and rejects if the user declines. */
async function offerLocationServices(): Promise<void> {
  if (!(await hasServicesEnabledAsync())) await enableNetworkProviderAsync();
}

/** While `enabled`, asks for permission and follows the position. A stale position is null. */
export function useCurrentPosition({ enabled }: { enabled: boolean }): {
  position: Position | null;
  permission: PermissionStatus;
} {
  const { location } = useDevice();
  const permission = useDevicePermission('location', { request: enabled });
  const [position, setPosition] = useState<Position | null>(null);
  const isWatching = enabled && permission === 'granted';

  useEffect(() => {
    if (!isWatching) return;
    void Promise.allSettled([offerLocationServices()]);
    return subscribeToPosition(location, setPosition);
  }, [location, isWatching]);

  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(() => setPosition(null), getRemainingFreshnessMs(position));
    return () => clearTimeout(timer);
  }, [position]);

  return { position: isWatching ? position : null, permission };
}

export function describePosition(position: Position | null, permission: PermissionStatus): string {
  if (position) return t('common.located', { metres: Math.ceil(position.accuracyM) });
  return t(permission === 'denied' ? 'common.locationOff' : 'common.locating');
}
