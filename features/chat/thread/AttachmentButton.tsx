import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton, showToast, useActionMenu } from '@/components';
import { SharedAssetPicker } from '@/features/asset-sharing';
import { useIsAnyInputLive } from '@/lib/streaming/liveInputs';

interface AttachmentButtonProps {
  disabled: boolean;
  onOpenCamera(): void;
  onPickAsset(assetId: string): void;
}

export function AttachmentButton({
  disabled,
  onOpenCamera,
  onPickAsset,
}: AttachmentButtonProps): ReactNode {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const isLive = useIsAnyInputLive();
  const [isPicking, setIsPicking] = useState(false);
  const title = t('chat.sendAsset');

  function showSources(): void {
    Keyboard.dismiss();
    showMenu(title, [
      {
        label: t('chat.openCamera'),
        icon: 'camera-outline',
        onPress: isLive ? () => showToast(t('streaming.captureBlocked')) : onOpenCamera,
      },
      { label: t('chat.pickAsset'), icon: 'images-outline', onPress: () => setIsPicking(true) },
    ]);
  }

  function pickAsset(assetId: string): void {
    setIsPicking(false);
    onPickAsset(assetId);
  }

  return (
    <>
      <IconButton
        icon="camera"
        tone="link"
        label={title}
        disabled={disabled}
        onPress={showSources}
      />
      {isPicking && (
        <SharedAssetPicker title={title} onPick={pickAsset} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
