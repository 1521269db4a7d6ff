import { LinearGradient } from 'expo-linear-gradient';
import { t } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Badge, Text, Touchable } from '@/components';
import { palette, spacing } from '@/constants/theme';
import { useTagLabels } from '@/features/tags';
import { formatDuration, joinDetails } from '@/lib/format';
import type { LibraryAsset } from '@/lib/library/types';

import { AssetImage } from './AssetImage';
import { type UploadStatus, useUploadStatus } from './useUploadStatus';

export const TILE_ASPECT_RATIO = 0.79;

interface AssetTileProps {
  asset: LibraryAsset;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(asset: LibraryAsset): void;
  onLongPress?(asset: LibraryAsset): void;
}

function describeStatus(
  asset: LibraryAsset,
  upload: UploadStatus | null,
): ComponentProps<typeof Badge> | null {
  switch (upload?.state) {
    case 'failed':
      return { icon: 'refresh', label: t('common.retry'), tone: 'danger' };
    case 'pending':
      return { icon: 'time-outline', label: t('uploads.pending') };
    case 'uploading':
      return {
        icon: 'arrow-up',
        label: t('common.percent', { value: Math.floor(upload.fraction * 100) }),
      };
  }
  if (asset.durationMs !== null) {
    return {
      icon: asset.kind === 'clip' ? 'cut' : 'play',
      label: formatDuration(asset.durationMs),
    };
  }
  if (asset.versionNumber > 1) {
    return { icon: 'layers', label: t('assets.shortVersion', { number: asset.versionNumber }) };
  }
  return null;
}

export function AssetTile({
  asset,
  isSelected,
  style,
  onPress,
  onLongPress,
}: AssetTileProps): ReactNode {
  const status = describeStatus(asset, useUploadStatus(asset));
  const tagLabels = useTagLabels(asset.tags);
  const isLocated = asset.lat !== null;
  const labelParts = [
    asset.title,
    t(`assets.kinds.${asset.kind}`),
    isLocated && t('assets.located'),
    status?.label,
  ];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.tile, style]}
      onPress={() => onPress(asset)}
      onLongPress={onLongPress && (() => onLongPress(asset))}
    >
      <AssetImage asset={asset} style={StyleSheet.absoluteFill} />
      <View style={styles.badges}>
        <View>{isLocated && <Badge icon="location" />}</View>
        {isSelected === undefined ? (
          status && <Badge {...status} />
        ) : (
          <Badge
            icon={isSelected ? 'checkmark' : 'ellipse-outline'}
            tone={isSelected ? 'primary' : 'overlay'}
          />
        )}
      </View>
      <LinearGradient colors={['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.72)']} style={styles.caption}>
        <Text variant="smallStrong" color="white" compact style={styles.title}>
          {asset.title}
        </Text>
        {tagLabels.length > 0 && (
          <Text variant="small" color="white" compact>
            {joinDetails(...tagLabels)}
          </Text>
        )}
      </LinearGradient>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: TILE_ASPECT_RATIO, justifyContent: 'space-between', overflow: 'hidden' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: 6,
  },
  caption: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm, paddingTop: spacing.xxl },
  title: { fontSize: 12, lineHeight: 16 },
  selection: { borderWidth: 4, borderColor: palette.accent },
});
