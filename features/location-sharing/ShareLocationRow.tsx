import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner, showErrorToast, SwitchRow } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { requestDevicePermission, useDevicePermission } from '@/lib/device/useDevicePermission';

import { setLocationSharing, useLocationSharing } from './useLocationSharing';

export function ShareLocationRow(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { isEnabled } = useLocationSharing();
  const isDenied = useDevicePermission('location') === 'denied';

  async function changeSharing(shouldShare: boolean): Promise<void> {
    if (shouldShare && !(await requestDevicePermission('location'))) return;
    await setLocationSharing(workspace, shouldShare);
  }

  return (
    <>
      <SwitchRow
        icon="location-outline"
        title={t('map.shareMyLocation')}
        value={isEnabled && !isDenied}
        disabled={isDenied}
        onChange={(shouldShare) => changeSharing(shouldShare).catch(showErrorToast)}
      />
      {isDenied && (
        <Banner
          icon="information-circle-outline"
          message={t('common.locationOff')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
    </>
  );
}
