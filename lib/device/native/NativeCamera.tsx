import { CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { CameraProps } from '../camera';

const PHOTO_QUALITY = 0.92;
const SENSOR_ASPECT_RATIO = 3 / 4;

export function NativeCamera({ ref, style, ...props }: CameraProps): ReactNode {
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

  // iOS crops a photo to its view's shape, so the view overflows its frame in the sensor's shape.
  const hasSensorShape = Platform.OS === 'ios' && props.mode !== 'video';
  return (
    <View style={[styles.frame, style]}>
      <CameraView
        ref={cameraRef}
        responsiveOrientationWhenOrientationLocked
        style={hasSensorShape ? styles.sensor : StyleSheet.absoluteFill}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden' },
  sensor: { height: '100%', aspectRatio: SENSOR_ASPECT_RATIO },
});
