import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components';
import { radius } from '@/constants/theme';
import { AssetTile, openAsset, useAsset } from '@/features/assets';
import { describeError } from '@/lib/errors';

import { MessageNotice } from './MessageNotice';

interface AssetCardProps {
  /** Null when the member may no longer see the asset. */
  assetId: string | null;
  onLongPress(): void;
}

function LoadedAssetCard({
  assetId,
  onLongPress,
}: AssetCardProps & { assetId: string }): ReactNode {
  const { t } = useTranslation();
  const { asset, query } = useAsset(assetId);
  if (asset) {
    return (
      <AssetTile asset={asset} style={styles.card} onPress={openAsset} onLongPress={onLongPress} />
    );
  }
  if (query.error) {
    return (
      <MessageNotice
        icon="eye-off-outline"
        onLongPress={onLongPress}
        text={describeError(query.error)}
      />
    );
  }
  if (query.isPaused) {
    return (
      <MessageNotice
        icon="image-outline"
        onLongPress={onLongPress}
        text={t('common.notCachedTitle')}
      />
    );
  }
  return <Skeleton style={styles.card} />;
}

export function AssetCard({ assetId, onLongPress }: AssetCardProps): ReactNode {
  const { t } = useTranslation();
  if (!assetId) {
    return (
      <MessageNotice
        icon="eye-off-outline"
        onLongPress={onLongPress}
        text={t('errors.asset_not_found')}
      />
    );
  }
  return <LoadedAssetCard assetId={assetId} onLongPress={onLongPress} />;
}

const styles = StyleSheet.create({
  card: { width: 190, aspectRatio: 0.95, borderRadius: radius.lg },
});
