import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, copyText, createThemedStyles } from '@/components';
import { radius, spacing } from '@/constants/theme';
import { useDevice } from '@/lib/device/DeviceContext';
import type { Coordinates } from '@/lib/device/location';
import { formatCoordinates } from '@/lib/format';
import { fitLocations } from '@/lib/map/geometry';

import { CentrePin } from './CentrePin';

/** A static map of one location, with coordinates that a press copies. */
export function MiniMap({ location }: { location: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAvailable, MapView } = useDevice().map;
  const coordinates = formatCoordinates(location);
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.map}>
        {isAvailable && (
          <MapView key={coordinates} isStatic initialRegion={fitLocations([location])} />
        )}
        <CentrePin />
      </View>
      <Chip
        tone="surface"
        label={coordinates}
        aria-label={t('map.copyCoordinates', { coordinates })}
        trailingIcon="copy-outline"
        style={styles.coordinates}
        onPress={() => copyText(coordinates)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: 172,
    marginTop: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceVariant,
  },
  map: { flex: 1, pointerEvents: 'none' },
  // The map provider's logo and legal link occupy the bottom corners.
  coordinates: { position: 'absolute', top: 0, left: spacing.sm },
}));
