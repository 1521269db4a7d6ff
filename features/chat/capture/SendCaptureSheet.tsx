import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Sheet, Text } from '@/components';
import { palette, radius } from '@/constants/theme';
import { SharedAssetPicker } from '@/features/asset-sharing';
import { AssetImage, useAsset } from '@/features/assets';
import { useFolderTree } from '@/features/folders';

interface SendCaptureSheetProps {
  assetId: string;
  /** Receives `assetId` if that asset is shared, and otherwise the id of its shared copy. */
  onSend(sharedAssetId: string): void;
  onClose(): void;
}

export function SendCaptureSheet({ assetId, onSend, onClose }: SendCaptureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { asset } = useAsset(assetId);
  const folder = useFolderTree().tree.findFolder(asset?.folderId);
  const [isCopying, setIsCopying] = useState(false);
  const title = t('chat.sendCaptureTitle');

  if (!asset || !folder) return null;
  if (isCopying) {
    return (
      <SharedAssetPicker
        title={title}
        assetToCopy={asset}
        onPick={onSend}
        onClose={() => setIsCopying(false)}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <AssetImage asset={asset} variant="preview" contentFit="contain" style={styles.preview} />
      <Text variant="caption" color="onSurfaceVariant" centered>
        {t('chat.captureSaved', { name: folder.name })}
      </Text>
      <Button
        icon="paper-plane"
        label={t('chat.send')}
        onPress={() => (folder.visibility === 'shared' ? onSend(assetId) : setIsCopying(true))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 1, borderRadius: radius.lg, backgroundColor: palette.black },
});
