import { setAudioModeAsync } from 'expo-audio';
import { useEffect } from 'react';

let activeCallCount = 0;

function applyAudioMode(): void {
  const change = setAudioModeAsync({
    allowsRecording: activeCallCount > 0,
    interruptionMode: activeCallCount > 0 ? 'doNotMix' : 'mixWithOthers',
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
  });
  // iOS refuses the change during a phone call. The next connection applies it again.
  void Promise.allSettled([change]);
}

/** Plays live audio on the loudspeaker. WebRTC selects the earpiece whenever its audio starts. */
export function useCallAudioMode(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    activeCallCount += 1;
    applyAudioMode();
    return () => {
      activeCallCount -= 1;
      if (activeCallCount === 0) applyAudioMode();
    };
  }, [isActive]);
}
