import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AlwaysDark,
  ElapsedTimeBadge,
  IconButton,
  OverlayHeader,
  PermissionDeniedState,
  useHardwareBack,
} from '@/components';
import { darkColors, spacing } from '@/constants/theme';
import type { SessionRead } from '@/lib/api';
import { useDevice } from '@/lib/device/DeviceContext';
import { useDevicePermission } from '@/lib/device/useDevicePermission';

import { GoLivePanel } from './GoLivePanel';
import { PublisherStatus } from './PublisherStatus';
import { toggleMicrophone } from './toggleMicrophone';
import type { Publisher } from './usePublisher';

interface GoLiveViewProps {
  publisher: Publisher;
  session?: SessionRead;
  onClose(): void;
}

/** The camera with the controls of a stream. It covers its parent. */
export function GoLiveView({ publisher, session, onClose }: GoLiveViewProps): ReactNode {
  const { t } = useTranslation();
  const { LiveVideo } = useDevice().webRtc;
  const permission = useDevicePermission('camera', { request: true });
  useDevicePermission('microphone', { request: permission === 'granted' });
  const { camera, stream, isMuted, isFrontCamera } = publisher;
  useHardwareBack(onClose);

  return (
    <View role="dialog" aria-modal aria-label={t('streaming.goLive')} style={styles.view}>
      {camera && <LiveVideo media={camera} fit="cover" isMirrored={isFrontCamera} />}
      <AlwaysDark>
        {permission === 'denied' && (
          <PermissionDeniedState
            icon="videocam-off-outline"
            title={t('capture.deniedTitle')}
            message={t('streaming.cameraDenied')}
          />
        )}
      </AlwaysDark>
      {stream?.hasVideo && (
        <PublisherStatus
          viewerCount={stream.viewerCount}
          linkStatus={publisher.linkStatus}
          isRecorded={!!session?.recording}
        />
      )}
      {permission === 'granted' && <GoLivePanel publisher={publisher} session={session} />}
      <OverlayHeader>
        <IconButton
          icon={session && stream?.hasVideo ? 'chevron-down' : 'close'}
          tone="overlay"
          label={t('common.close')}
          onPress={onClose}
        />
        {stream?.hasVideo && (
          <ElapsedTimeBadge label={t('streaming.live')} startTime={Date.parse(stream.createdAt)} />
        )}
        {permission === 'granted' && (
          <View style={styles.controls}>
            <IconButton
              icon={isMuted ? 'mic-off' : 'mic'}
              tone={isMuted ? 'danger' : 'overlay'}
              label={t(isMuted ? 'streaming.unmute' : 'streaming.mute')}
              onPress={() => toggleMicrophone(publisher)}
            />
            <IconButton
              icon="camera-reverse-outline"
              tone="overlay"
              label={t('streaming.flip')}
              onPress={() => publisher.changeSettings({ isFrontCamera: !isFrontCamera })}
            />
          </View>
        )}
      </OverlayHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: darkColors.background,
  },
  controls: { flexDirection: 'row', gap: spacing.sm },
});
