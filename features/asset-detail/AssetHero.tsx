import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, IconCircle, Touchable, useColors } from '@/components';
import { AssetImage } from '@/features/assets';
import { isVideo } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';

/** The preview, fading into the page. */
export function AssetHero({ asset, onPress }: { asset: LibraryAsset; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { background } = useColors();
  const isUnreadable =
    asset.remote?.processingState === 'failed' && !asset.deviceCopy?.thumbnailPath;
  return (
    <Touchable
      aria-label={t(isVideo(asset) ? 'assets.play' : 'assets.view')}
      style={[styles.hero, asset.kind === 'document' && styles.documentHero]}
      onPress={onPress}
    >
      <AssetImage asset={asset} variant="preview" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
      {isUnreadable && (
        <Chip
          tone="overlay"
          icon="alert-circle-outline"
          label={t('assets.previewUnavailable')}
          style={styles.notice}
        />
      )}
      {isVideo(asset) && !isUnreadable && <IconCircle icon="play" tone="overlay" size={68} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  documentHero: { aspectRatio: 1.3 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '26%' },
  notice: { marginTop: 128 },
});
