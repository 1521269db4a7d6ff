import type { CameraType } from 'expo-camera';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import {
  BackButton,
  Chip,
  ElapsedTimeBadge,
  Header,
  IconButton,
  LightStatusBar,
  OverlayHeader,
  PermissionDeniedState,
  Screen,
  showToast,
} from '@/components';
import { palette, radius } from '@/constants/theme';
import { type DestinationOptions, getFolderIcon, useDestination } from '@/features/folders';
import type { CameraHandle } from '@/lib/device/camera';
import { describePosition, useCurrentPosition } from '@/lib/device/useCurrentPosition';
import { useDevicePermission } from '@/lib/device/useDevicePermission';

import { CaptureControls } from './CaptureControls';
import type { Capture } from './saveCapture';
import { useShutter } from './useShutter';
import { Viewfinder } from './Viewfinder';

const FLASH_MODES = {
  off: { icon: 'flash-off', next: 'auto' },
  auto: { icon: 'flash-outline', next: 'on' },
  on: { icon: 'flash', next: 'off' },
} as const;

interface CaptureViewProps extends DestinationOptions {
  /** Called once a capture is saved, and when its thumbnail is pressed. */
  onOpenCapture(assetId: string): void;
}

function openCapturedAsset(assetId: string): void {
  router.push({ pathname: '/asset/[assetId]', params: { assetId, origin: 'capture' } });
}

export function CaptureScreen(): ReactNode {
  return <CaptureView onOpenCapture={openCapturedAsset} />;
}

export function CaptureView(props: CaptureViewProps): ReactNode {
  const { t } = useTranslation();
  const permission = useDevicePermission('camera', { request: true });
  if (permission === 'granted') return <CameraScreen {...props} />;
  return (
    <Screen>
      <Header title={t('capture.title')} leading={<BackButton icon="close" />} />
      {permission === 'denied' && (
        <PermissionDeniedState
          icon="camera-outline"
          title={t('capture.deniedTitle')}
          message={t('capture.deniedMessage')}
        />
      )}
    </Screen>
  );
}

function CameraScreen({ usesLastFolder, onOpenCapture }: CaptureViewProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [kind, setKind] = useState<Capture['kind']>('photo');
  const [facing, setFacing] = useState<CameraType>('back');
  const [flash, setFlash] = useState<keyof typeof FLASH_MODES>('off');
  const [isCameraReady, setIsCameraReady] = useState(false);
  const microphone = useDevicePermission('microphone', { request: kind === 'video' });
  const location = useCurrentPosition({ enabled: true });
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  const destination = useDestination(folderId, { usesLastFolder });
  const shutter = useShutter({
    cameraRef,
    position: location.position,
    canLocate: location.permission === 'granted',
    resolveDestination: destination.resolveDestination,
    onOpenCapture,
  });

  // The camera is released while another screen covers this one, but not before a capture in
  // progress has finished: iOS rejects it when the camera unmounts.
  const isCameraMounted = isFocused || shutter.isBusy;
  if (!isCameraMounted && isCameraReady) setIsCameraReady(false);

  return (
    <Screen edgeToEdge>
      <LightStatusBar />
      <View style={styles.frame}>
        {isCameraMounted && (
          <Viewfinder
            ref={cameraRef}
            mode={kind === 'photo' ? 'picture' : 'video'}
            facing={facing}
            flash={flash}
            enableTorch={kind === 'video' && flash === 'on'}
            mute={microphone !== 'granted'}
            onCameraReady={() => setIsCameraReady(true)}
            onMountError={() => showToast(t('capture.unavailable'))}
          >
            {kind === 'video' && microphone === 'denied' && (
              <Chip
                tone="overlay"
                icon="mic-off"
                label={t('capture.microphoneOff')}
                onPress={() => Linking.openSettings()}
              />
            )}
            <Chip
              tone="overlay"
              icon={location.position ? 'location' : 'location-outline'}
              label={describePosition(location.position, location.permission)}
              onPress={location.permission === 'denied' ? () => Linking.openSettings() : undefined}
            />
          </Viewfinder>
        )}
      </View>
      <OverlayHeader>
        <BackButton icon="close" tone="overlay" />
        {shutter.recordingStartTime ? (
          <ElapsedTimeBadge label={t('capture.recording')} startTime={shutter.recordingStartTime} />
        ) : (
          <Chip
            tone="overlay"
            icon={getFolderIcon(destination.folder)}
            trailingIcon="chevron-down"
            label={destination.folder.name}
            aria-label={t('capture.destination', { name: destination.folder.name })}
            onPress={destination.chooseFolder}
          />
        )}
        <IconButton
          icon={FLASH_MODES[flash].icon}
          tone="overlay"
          label={t(`capture.flash.${flash}`)}
          onPress={() => setFlash(FLASH_MODES[flash].next)}
        />
      </OverlayHeader>
      <CaptureControls
        kind={kind}
        shutter={shutter}
        isCameraReady={isCameraReady}
        onChangeKind={setKind}
        onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
        onOpenCapture={onOpenCapture}
      />
      {destination.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: palette.black,
  },
});
