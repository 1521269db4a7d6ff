import { impactAsync } from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type RefObject, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '@/components';
import { MAX_FILE_BYTES, MIB } from '@/constants/limits';
import { useKeepAwake } from '@/features/streaming';
import { useWorkspace } from '@/features/workspace';
import type { CameraHandle } from '@/lib/device/camera';
import { getRemainingFreshnessMs, type Position } from '@/lib/device/location';
import { AppError } from '@/lib/errors';
import type { Destination } from '@/lib/library/types';

import { attachLatePosition, type Capture, saveCapture } from './saveCapture';

/** Recorders overshoot their limit slightly while they finalise the file. */
const MAX_RECORDING_BYTES = MAX_FILE_BYTES - 64 * MIB;

interface ShutterOptions {
  cameraRef: RefObject<CameraHandle | null>;
  position: Position | null;
  canLocate: boolean;
  resolveDestination(): Promise<Destination>;
  onOpenCapture(assetId: string): void;
}

export interface Shutter {
  isBusy: boolean;
  /** Epoch milliseconds; null unless a video is being recorded. */
  recordingStartTime: number | null;
  lastAssetId: string | null;
  pressShutter(kind: Capture['kind']): Promise<void>;
}

export function useShutter({
  cameraRef,
  position,
  canLocate,
  resolveDestination,
  onOpenCapture,
}: ShutterOptions): Shutter {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const [isBusy, setIsBusy] = useState(false);
  const [recordingStartTime, setRecordingStartTime] = useState<number | null>(null);
  const [lastAssetId, setLastAssetId] = useState<string | null>(null);
  const isRecording = recordingStartTime !== null;
  // A locked screen would stop the recording.
  useKeepAwake(isRecording);

  // Leaving the screen or the app finishes the recording instead of dropping it.
  usePreventRemove(isBusy, () => cameraRef.current?.stopRecording());
  useEffect(() => {
    if (!isRecording) return;
    return navigation.addListener('blur', () => cameraRef.current?.stopRecording());
  }, [cameraRef, isRecording, navigation]);
  useEffect(() => {
    if (!isRecording) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') cameraRef.current?.stopRecording();
    });
    return () => subscription.remove();
  }, [cameraRef, isRecording]);

  async function captureFile(
    camera: CameraHandle,
    kind: Capture['kind'],
  ): Promise<Pick<Capture, 'uri' | 'extension'>> {
    if (kind === 'photo') return { uri: await camera.takePhoto(), extension: 'jpg' };
    setRecordingStartTime(Date.now());
    const video = await camera
      .recordVideo({ maxFileSize: MAX_RECORDING_BYTES })
      .finally(() => setRecordingStartTime(null));
    if (!video) throw new AppError('nothing_recorded');
    return video;
  }

  async function pressShutter(kind: Capture['kind']): Promise<void> {
    const camera = cameraRef.current;
    void impactAsync();
    if (isRecording) camera?.stopRecording();
    if (!camera || isBusy) return;
    setIsBusy(true);
    try {
      const stamp = {
        capturedAt: new Date(),
        position: position && getRemainingFreshnessMs(position) > 0 ? position : null,
      };
      const file = await captureFile(camera, kind);
      const assetId = await saveCapture(
        workspace,
        { kind, ...file, ...stamp },
        await resolveDestination(),
      );
      if (canLocate && !stamp.position) attachLatePosition(workspace, assetId);
      setLastAssetId(assetId);
      if (navigation.isFocused()) onOpenCapture(assetId);
    } catch (error) {
      showErrorToast(error);
    }
    setIsBusy(false);
  }

  return { isBusy, recordingStartTime, lastAssetId, pressShutter };
}
