import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { IconButton, showToast } from '@/components';
import { radius } from '@/constants/theme';
import { useDevice } from '@/lib/device/DeviceContext';
import { type Coordinates, subscribeToPosition } from '@/lib/device/location';
import { requestDevicePermission } from '@/lib/device/useDevicePermission';

import { FLOATING_SHADOW } from './shadow';

const FIX_TIMEOUT_MS = 20_000;

/** Reads the position once per press, so that an open map does not keep the GPS running. */
export function LocateButton({ onLocate }: { onLocate(location: Coordinates): void }): ReactNode {
  const { t } = useTranslation();
  const { location } = useDevice();
  const [isLocating, setIsLocating] = useState(false);
  const finishLocating = useEffectEvent((position: Coordinates | null) => {
    setIsLocating(false);
    if (position) onLocate(position);
    else showToast(t('map.noFix'));
  });

  useEffect(() => {
    if (!isLocating) return;
    const unsubscribe = subscribeToPosition(location, (position) => finishLocating(position));
    const timer = setTimeout(() => finishLocating(null), FIX_TIMEOUT_MS);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [location, isLocating]);

  async function startLocating(): Promise<void> {
    if (await requestDevicePermission('location')) return setIsLocating(true);
    showToast(t('common.locationOff'), {
      label: t('common.openSettings'),
      onPress: () => Linking.openSettings(),
    });
  }

  return (
    <IconButton
      icon="locate"
      tone={isLocating ? 'tonal' : 'surface'}
      label={t('map.centreOnMe')}
      aria-busy={isLocating}
      style={styles.button}
      onPress={startLocating}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.full, boxShadow: FLOATING_SHADOW },
});
