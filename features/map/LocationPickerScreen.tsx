import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  goBack,
  Header,
  Screen,
  ScreenFooter,
  showErrorToast,
  Text,
} from '@/components';
import { spacing } from '@/constants/theme';
import { AssetPlaceholderScreen, useRouteAsset } from '@/features/assets';
import { useWorkspace } from '@/features/workspace';
import type { Coordinates } from '@/lib/device/location';
import type { MapHandle } from '@/lib/device/map';
import { formatCoordinates } from '@/lib/format';
import { updateAsset } from '@/lib/library/assetCommands';
import { getAssetLocation } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';
import { fitLocations, wrapLongitude } from '@/lib/map/geometry';

import { CentrePin } from './CentrePin';
import { LocateButton } from './LocateButton';

function LocationPicker({ asset }: { asset: LibraryAsset }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { isAvailable, MapView } = workspace.device.map;
  const mapRef = useRef<MapHandle>(null);
  const [location, setLocation] = useState(getAssetLocation(asset));
  const [initialRegion] = useState(() => fitLocations(location ? [location] : []));

  function movePin(position: Coordinates): void {
    setLocation(position);
    mapRef.current?.animateToRegion(fitLocations([position]));
  }

  function saveLocation({ lat, lng }: Coordinates): void {
    const changes = { lat, lng: wrapLongitude(lng), locationSource: 'manual' } as const;
    updateAsset(workspace, asset, changes).then(goBack, showErrorToast);
  }

  return (
    <Screen>
      <Header title={t('map.setLocation')} subtitle={asset.title} />
      <View style={styles.map}>
        {isAvailable ? (
          <>
            <MapView ref={mapRef} initialRegion={initialRegion} onRegionChange={setLocation} />
            <CentrePin />
          </>
        ) : (
          <EmptyState
            icon="map-outline"
            title={t('map.unavailable')}
            message={t('map.pickWithoutMap')}
          />
        )}
        <View style={styles.controls}>
          <LocateButton onLocate={movePin} />
        </View>
      </View>
      <ScreenFooter>
        {isAvailable && (
          <Text variant="caption" color="onSurfaceVariant" centered>
            {t('map.pickHint')}
          </Text>
        )}
        <Text variant="bodyStrong" centered>
          {location ? formatCoordinates(location) : t('assets.noLocation')}
        </Text>
        <Button
          label={t('map.saveLocation')}
          disabled={!location}
          onPress={() => location && saveLocation(location)}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function LocationPickerScreen(): ReactNode {
  const { asset, query } = useRouteAsset();
  return asset ? <LocationPicker asset={asset} /> : <AssetPlaceholderScreen query={query} />;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: { position: 'absolute', right: spacing.lg, bottom: spacing.xxl },
});
