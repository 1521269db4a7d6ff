import type { CameraRecordingOptions, CameraViewProps } from 'expo-camera';
import type { ComponentType, Ref } from 'react';

/** A photo or a video in the camera's output directory. */
export interface CameraFile {
  uri: string;
  extension: string;
  createdAt: Date;
}

export interface CameraHandle {
  /** Resolves with the URI of a temporary JPEG file. */
  takePhoto(): Promise<string>;
  /** Resolves when the recording stops, with null if nothing was recorded. */
  recordVideo(options: CameraRecordingOptions): Promise<{ uri: string; extension: string } | null>;
  stopRecording(): void;
}

export type CameraProps = CameraViewProps & { ref?: Ref<CameraHandle> };
export type CameraComponent = ComponentType<CameraProps>;
