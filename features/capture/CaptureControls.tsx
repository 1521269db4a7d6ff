import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ScreenFooter, TextTabs, Touchable } from '@/components';
import { radius, spacing } from '@/constants/theme';
import { AssetImage } from '@/features/assets';
import { useUserData } from '@/features/workspace';
import { fromDeviceAsset } from '@/lib/library/assetFields';

import type { Capture } from './saveCapture';
import { ShutterButton } from './ShutterButton';
import type { Shutter } from './useShutter';

const SIDE_BUTTON_SIZE = 50;

interface CaptureControlsProps {
  kind: Capture['kind'];
  shutter: Shutter;
  isCameraReady: boolean;
  onChangeKind(kind: Capture['kind']): void;
  onFlip(): void;
  onOpenCapture(assetId: string): void;
}

export function CaptureControls({
  kind,
  shutter,
  isCameraReady,
  onChangeKind,
  onFlip,
  onOpenCapture,
}: CaptureControlsProps): ReactNode {
  const { t } = useTranslation();
  const lastAsset = useUserData((data) => data.assets.get(shutter.lastAssetId ?? ''));
  const isRecording = shutter.recordingStartTime !== null;
  return (
    <ScreenFooter>
      <View style={styles.kinds}>
        <TextTabs
          tabs={(['photo', 'video'] as const).map((value) => ({
            value,
            label: t(`assets.kinds.${value}`),
          }))}
          value={kind}
          disabled={shutter.isBusy}
          onChange={onChangeKind}
        />
      </View>
      <View style={styles.buttons}>
        <View style={styles.thumbnail}>
          {lastAsset && (
            <Touchable
              aria-label={t('capture.lastCapture')}
              disabled={shutter.isBusy}
              onPress={() => onOpenCapture(lastAsset.id)}
            >
              <AssetImage asset={fromDeviceAsset(lastAsset)} style={styles.thumbnail} />
            </Touchable>
          )}
        </View>
        <ShutterButton
          label={t(isRecording ? 'capture.stopRecording' : `capture.shutter.${kind}`)}
          isRecording={isRecording}
          disabled={!isCameraReady || (shutter.isBusy && !isRecording)}
          onPress={() => shutter.pressShutter(kind)}
        />
        <IconButton
          icon="camera-reverse-outline"
          size={SIDE_BUTTON_SIZE}
          label={t('capture.flip')}
          disabled={shutter.isBusy}
          onPress={onFlip}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  kinds: { alignItems: 'center' },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.page,
  },
  thumbnail: { width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE, borderRadius: radius.full },
});
