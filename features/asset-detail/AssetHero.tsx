import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip, IconCircle, Touchable, useColors } from '@/components';
import { radius, spacing } from '@/constants/theme';
import { AssetImage } from '@/features/assets';
import { isVideo } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';

import { useHeaderHeight } from './AssetHeader';

const ICON_HERO_ASPECT_RATIO = 1.3;

export function useHeroHeight({ kind, remote }: LibraryAsset): number {
  const { width } = useWindowDimensions();
  return kind === 'document' && !remote?.hasPreview ? width / ICON_HERO_ASPECT_RATIO : width;
}

/** The preview, fading into the page. */
export function AssetHero({ asset, onPress }: { asset: LibraryAsset; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { background, sand } = useColors();
  const height = useHeroHeight(asset);
  const headerHeight = useHeaderHeight();
  // A document's first page starts below the header, whose buttons would cover its title.
  const isPage = asset.kind === 'document' && asset.remote?.hasPreview;
  const hasPicture = !!asset.deviceCopy?.thumbnailPath || !!asset.remote?.hasPreview;
  const isUnreadable =
    asset.remote?.processingState === 'failed' && !asset.deviceCopy?.thumbnailPath;
  return (
    <Touchable
      aria-label={t(isVideo(asset) ? 'assets.play' : 'assets.view')}
      style={[styles.hero, { height, backgroundColor: sand }]}
      onPress={onPress}
    >
      <AssetImage
        asset={asset}
        variant="preview"
        style={[StyleSheet.absoluteFill, isPage && [styles.page, { top: headerHeight }]]}
      />
      <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
      {isUnreadable && (
        <Chip
          tone="overlay"
          icon="alert-circle-outline"
          label={t('assets.previewUnavailable')}
          style={styles.notice}
        />
      )}
      {isVideo(asset) && hasPicture && !isUnreadable && (
        <IconCircle icon="play" tone="overlay" size={68} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'center' },
  page: { left: spacing.xxl, right: spacing.xxl, borderRadius: radius.md },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '26%' },
  notice: { marginTop: 128 },
});
