export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM: number;
  /** Epoch milliseconds of the fix. */
  timestamp: number;
}

interface GeolocationFix {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export function toPosition({ coords, timestamp }: GeolocationFix): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    timestamp,
  };
}

export type PositionListener = (position: Position) => void;

export interface LocationService {
  /** Requires the foreground permission. Resolves with a function that stops the updates. */
  watchPosition(listener: PositionListener): Promise<() => void>;
  /**
   * Like `watchPosition`, but continues in the background, where Android shows `notification`. It
   * must be called in the foreground.
   */
  watchPositionInBackground(
    listener: PositionListener,
    notification: { title: string; body: string },
  ): Promise<() => void>;
}

const MAX_POSITION_AGE_MS = 30_000;

/** Returns how much longer `position` counts as current; zero or less once it is stale. */
export function getRemainingFreshnessMs(position: Position): number {
  return position.timestamp + MAX_POSITION_AGE_MS - Date.now();
}

/** Calls `listener` with each position that is not stale. Returns a function that unsubscribes. */
export function subscribeToPosition(
  service: Pick<LocationService, 'watchPosition'>,
  listener: PositionListener,
): () => void {
  let isSubscribed = true;
  const watch = service
    .watchPosition((position) => {
      if (isSubscribed && getRemainingFreshnessMs(position) > 0) listener(position);
    })
    // With location services switched off, the listener receives no position.
    .catch(() => null);
  return () => {
    if (isSubscribed) void watch.then((stopWatching) => stopWatching?.());
    isSubscribed = false;
  };
}
