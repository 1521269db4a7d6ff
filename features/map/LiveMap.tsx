import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Screen } from '@/components';
import { radius, spacing } from '@/constants/theme';
import { type AssetList, openAsset } from '@/features/assets';
import { useAssetFilter } from '@/features/tags';
import { OfflineBanner, useWorkspace } from '@/features/workspace';
import type { AssetCluster, Bounds } from '@/lib/api';
import type { Coordinates } from '@/lib/device/location';
import type { MapHandle } from '@/lib/device/map';
import { getAssetLocation } from '@/lib/library/assetFields';
import { isColocated } from '@/lib/map/clusters';
import { fitBounds, fitLocations } from '@/lib/map/geometry';

import { AssetMarker } from './AssetMarker';
import { ColocatedAssetsSheet } from './ColocatedAssetsSheet';
import { LocateButton } from './LocateButton';
import { MapFilterBar, type MapLayer } from './MapFilterBar';
import { MemberMarker } from './MemberMarker';
import { SharingSheet, useCollapsedSheetHeight } from './SharingSheet';
import { useClusters } from './useClusters';
import type { LiveMember } from './useLiveMembers';

interface LiveMapProps {
  members: LiveMember[];
  recentAssets: AssetList;
}

export function LiveMap({ members, recentAssets }: LiveMapProps): ReactNode {
  const { t } = useTranslation();
  const { device, userId } = useWorkspace();
  const { MapView } = device.map;
  const { top } = useSafeAreaInsets();
  const sheetHeight = useCollapsedSheetHeight(members.length);
  const mapRef = useRef<MapHandle>(null);
  const { assets } = recentAssets;
  const [initialRegion] = useState(() =>
    fitLocations([...members, ...assets.flatMap((asset) => getAssetLocation(asset) ?? [])]),
  );
  const [region, setRegion] = useState(initialRegion);
  const [layer, setLayer] = useState<MapLayer>('all');
  const [listedBounds, setListedBounds] = useState<Bounds | null>(null);
  const [lastFix, setLastFix] = useState<Coordinates>();
  const filterControls = useAssetFilter({ isForMap: true });
  const { filter } = filterControls;
  const { clusters, query } = useClusters(region, filter, assets);
  const isEmpty = recentAssets.isLoaded && assets.length === 0 && members.length === 0;

  function openCluster(cluster: AssetCluster): void {
    if (cluster.count === 1) openAsset(cluster.cover);
    else if (isColocated(cluster)) setListedBounds(cluster.bounds);
    else mapRef.current?.animateToRegion(fitBounds(cluster.bounds));
  }

  function centreMap(location: Coordinates): void {
    setLastFix(location);
    mapRef.current?.animateToRegion(fitLocations([location]));
  }

  return (
    <Screen edgeToEdge>
      <View style={[styles.map, { marginBottom: sheetHeight - radius.sheet }]}>
        <MapView
          ref={mapRef}
          initialRegion={initialRegion}
          bottomInset={radius.sheet}
          onRegionChange={setRegion}
        >
          {layer !== 'people' &&
            clusters.map((cluster) => (
              <AssetMarker key={cluster.cover.id} cluster={cluster} onPress={openCluster} />
            ))}
          {layer !== 'assets' &&
            members.map((member) => <MemberMarker key={member.userId} member={member} />)}
        </MapView>
      </View>
      <View style={[styles.header, { top: top + spacing.sm }]}>
        <MapFilterBar layer={layer} controls={filterControls} onLayerChange={setLayer} />
        <OfflineBanner />
        {!!query.error && !query.isPaused && (
          <Banner
            icon="alert-circle-outline"
            tone="warning"
            message={t('common.loadFailed')}
            action={{ label: t('common.retry'), onPress: query.refetch }}
            style={styles.banner}
          />
        )}
        {isEmpty && (
          <Banner
            icon="location-outline"
            tone="surface"
            message={t('map.emptyMessage')}
            style={styles.banner}
          />
        )}
      </View>
      <View style={[styles.controls, { bottom: sheetHeight + spacing.lg }]}>
        <LocateButton onLocate={centreMap} />
      </View>
      <SharingSheet
        members={members}
        origin={members.find((member) => member.userId === userId) ?? lastFix}
      />
      {filterControls.sheet}
      {listedBounds && (
        <ColocatedAssetsSheet
          bounds={listedBounds}
          filter={filter}
          onClose={() => setListedBounds(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  header: { position: 'absolute', left: 0, right: 0, gap: spacing.xs, pointerEvents: 'box-none' },
  banner: { marginHorizontal: spacing.page },
  controls: { position: 'absolute', right: spacing.lg },
});
