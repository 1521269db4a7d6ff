import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, Skeleton } from '@/components';
import { useDevice } from '@/lib/device/DeviceContext';
import { DEFAULT_FILTER } from '@/lib/library/assetFilter';
import { WORLD_BOUNDS } from '@/lib/map/geometry';

import { LiveMap } from './LiveMap';
import { MapFallbackList } from './MapFallbackList';
import { useLiveMembers } from './useLiveMembers';
import { useMapAssets } from './useMapAssets';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { isAvailable } = useDevice().map;
  const { members, isLoading } = useLiveMembers();
  const recentAssets = useMapAssets(WORLD_BOUNDS, DEFAULT_FILTER, useIsFocused());
  const { error, isPaused } = recentAssets.query;

  // The first region fits the content, so the map waits for it once and then stays mounted.
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && !isLoading && (recentAssets.isLoaded || error || isPaused)) {
    setHasSettled(true);
  }

  if (!isAvailable) return <MapFallbackList members={members} assetList={recentAssets} />;
  if (hasSettled) return <LiveMap members={members} recentAssets={recentAssets} />;
  return (
    <Screen edgeToEdge role="progressbar" aria-label={t('common.loading')}>
      <Skeleton style={StyleSheet.absoluteFill} />
    </Screen>
  );
}
