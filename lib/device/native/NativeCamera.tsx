import { CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';

import type { CameraProps } from '../camera';

const PHOTO_QUALITY = 0.92;

export function NativeCamera({ ref, ...props }: CameraProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        if (!cameraRef.current) throw new Error('takePhoto requires a mounted camera.');
        const photo = await cameraRef.current.takePictureAsync({ quality: PHOTO_QUALITY });
        return photo.uri;
      },
      async recordVideo(options) {
        const video = await cameraRef.current?.recordAsync(options);
        return video
          ? { uri: video.uri, extension: video.uri.endsWith('.mov') ? 'mov' : 'mp4' }
          : null;
      },
      stopRecording: () => cameraRef.current?.stopRecording(),
    }),
    [],
  );

  return <CameraView ref={cameraRef} responsiveOrientationWhenOrientationLocked {...props} />;
}
