import { useEffect } from 'react';
import { create } from 'zustand';

type LiveInput = 'camera' | 'microphone';

const useStreamCounts = create<Record<LiveInput, number>>(() => ({ camera: 0, microphone: 0 }));

function adjustStreamCount(input: LiveInput, delta: number): void {
  useStreamCounts.setState((counts) => ({ [input]: counts[input] + delta }));
}

export function useLiveInputReport(input: LiveInput, isLive: boolean): void {
  useEffect(() => {
    if (!isLive) return;
    adjustStreamCount(input, 1);
    return () => adjustStreamCount(input, -1);
  }, [input, isLive]);
}

/** While true, no expo-video player may be mounted: on iOS it would cut the microphone. */
export function useIsMicrophoneLive(): boolean {
  return useStreamCounts(({ microphone }) => microphone > 0);
}

/** While true, a capture would take the camera or the microphone from a stream. */
export function useIsAnyInputLive(): boolean {
  return useStreamCounts(({ camera, microphone }) => camera + microphone > 0);
}
