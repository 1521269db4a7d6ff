import { useEffect, useState } from 'react';

import { showErrorToast } from '@/components';
import { useDevice } from '@/lib/device/DeviceContext';
import type { LiveMedia, MediaConstraints } from '@/lib/device/webrtc';
import { AppError } from '@/lib/errors';

const VIDEO_FORMAT = { width: 1280, height: 720, frameRate: 30 };
const CONSTRAINTS = {
  microphone: { audio: true },
  frontCamera: { video: { ...VIDEO_FORMAT, facingMode: 'user' } },
  backCamera: { video: { ...VIDEO_FORMAT, facingMode: 'environment' } },
} satisfies Record<string, MediaConstraints>;

/** Holds `input` open. It is released when it changes, becomes null or the component unmounts. */
export function useUserMedia(input: keyof typeof CONSTRAINTS | null): LiveMedia | undefined {
  const { webRtc } = useDevice();
  const [media, setMedia] = useState<LiveMedia>();

  useEffect(() => {
    if (!input) return;
    let isRequested = true;
    const opening = webRtc.getUserMedia(CONSTRAINTS[input]).then(
      (capture) => {
        if (isRequested) setMedia(capture.media);
        return capture;
      },
      (cause: unknown) => showErrorToast(new AppError('capture_unavailable', { cause })),
    );
    return () => {
      isRequested = false;
      setMedia(undefined);
      void opening.then((capture) => capture?.release());
    };
  }, [webRtc, input]);

  return media;
}

/** Silences `media` without closing it. */
export function useMuting(media: LiveMedia | undefined, isMuted: boolean): void {
  useEffect(() => {
    for (const track of media?.getTracks() ?? []) track.enabled = !isMuted;
  }, [media, isMuted]);
}
