import { type LocationService, type PositionListener, toPosition } from '@/lib/device/location';

const UPDATE_INTERVAL_MS = 2000;

/** Polls, because a browser reports a stationary position once, where GPS repeats it. */
async function watchPosition(listener: PositionListener): Promise<() => void> {
  function readPosition(): void {
    navigator.geolocation.getCurrentPosition(({ coords }) =>
      listener(toPosition({ coords, timestamp: Date.now() })),
    );
  }

  readPosition();
  const timer = setInterval(readPosition, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}

export const browserLocation: LocationService = {
  watchPosition,
  watchPositionInBackground: watchPosition,
};
