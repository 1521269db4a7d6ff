import { type ReactNode, useImperativeHandle, useRef } from 'react';

import type { CameraHandle, CameraProps } from '@/lib/device/camera';
import { NativeCamera } from '@/lib/device/native/NativeCamera';

/** expo-camera takes photos in a browser but records no video, so MediaRecorder does that. */
export function BrowserCamera({ ref, ...props }: CameraProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const cameraRef = useRef<CameraHandle>(null);
  const recorderRef = useRef<MediaRecorder>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        await waitForVideo(containerRef.current);
        if (!cameraRef.current) throw new Error('takePhoto requires a mounted camera.');
        return cameraRef.current.takePhoto();
      },
      async recordVideo() {
        const video = await waitForVideo(containerRef.current);
        const recorder = new MediaRecorder(video.srcObject as MediaStream, {
          mimeType: 'video/mp4',
        });
        recorderRef.current = recorder;
        recorder.start();
        const { data } = await new Promise<BlobEvent>(
          (resolve) => (recorder.ondataavailable = resolve),
        );
        return data.size > 0 ? { uri: URL.createObjectURL(data), extension: 'mp4' } : null;
      },
      stopRecording: () => recorderRef.current?.stop(),
    }),
    [],
  );

  return (
    <div ref={containerRef} style={{ display: 'contents' }}>
      <NativeCamera ref={cameraRef} {...props} />
    </div>
  );
}

async function waitForVideo(container: HTMLElement | null): Promise<HTMLVideoElement> {
  const video = container?.querySelector('video');
  if (!video) throw new Error('The camera has no video element.');
  if (video.readyState < video.HAVE_ENOUGH_DATA) {
    await new Promise((resolve) =>
      video.addEventListener('canplaythrough', resolve, { once: true }),
    );
  }
  return video;
}
