import { useEffect } from 'react';
import { create } from 'zustand';

const useLiveMicrophoneCount = create(() => 0);

export function useLiveMicrophoneReport(isLive: boolean): void {
  useEffect(() => {
    if (!isLive) return;
    useLiveMicrophoneCount.setState((count) => count + 1, true);
    return () => useLiveMicrophoneCount.setState((count) => count - 1, true);
  }, [isLive]);
}

/** While true, no expo-video player may be mounted: on iOS it would cut the microphone. */
export function useIsMicrophoneLive(): boolean {
  return useLiveMicrophoneCount((count) => count > 0);
}
