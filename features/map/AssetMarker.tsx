import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, createThemedStyles, Icon } from '@/components';
import { palette, radius, spacing } from '@/constants/theme';
import { KIND_ICONS } from '@/features/assets';
import { ServerImage, useUserData } from '@/features/workspace';
import type { AssetCluster } from '@/lib/api';
import { useDevice } from '@/lib/device/DeviceContext';

import { FLOATING_SHADOW } from './shadow';

interface AssetMarkerProps {
  cluster: AssetCluster;
  onPress(cluster: AssetCluster): void;
}

export function AssetMarker({ cluster, onPress }: AssetMarkerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files, map } = useDevice();
  const { count, cover } = cluster;
  const thumbnailPath = useUserData((data) => data.assets.get(cover.id)?.thumbnailPath);
  const [isImageDisplayed, setIsImageDisplayed] = useState(false);
  const imageProps = {
    accessibilityLabel: '',
    style: StyleSheet.absoluteFill,
    onDisplay: () => setIsImageDisplayed(true),
  };
  const countLabel =
    count < 1000 ? String(count) : t('map.thousands', { value: Math.floor(count / 1000) });

  return (
    <map.Marker
      location={cover}
      label={count === 1 ? cover.title : t('map.assetCount', { count })}
      contentKey={`${count}/${isImageDisplayed}`}
      onPress={() => onPress(cluster)}
    >
      <View style={styles.marker}>
        <View style={styles.frame}>
          <View style={styles.thumbnail}>
            <Icon name={KIND_ICONS[cover.kind]} color="primary" />
            {thumbnailPath ? (
              <Image source={{ uri: files.getUri(thumbnailPath) }} {...imageProps} />
            ) : (
              cover.hasPreview && (
                <ServerImage path={`/assets/${cover.id}/thumbnail`} {...imageProps} />
              )
            )}
          </View>
        </View>
        <View style={styles.count}>{count > 1 && <Badge tone="inverse" label={countLabel} />}</View>
      </View>
    </map.Marker>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Android clips a marker to its bounds, so the padding holds the badge and the shadow.
  marker: { padding: spacing.md },
  frame: {
    padding: 3,
    borderRadius: radius.md + 3,
    backgroundColor: palette.white,
    boxShadow: FLOATING_SHADOW,
  },
  thumbnail: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.primaryContainer,
  },
  count: { position: 'absolute', top: 2, right: 2 },
}));
