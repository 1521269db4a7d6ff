import { t } from 'i18next';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useWorkspace } from '@/features/workspace';
import { createPing, getStream, type PingCreate } from '@/lib/api';
import { type PositionListener, subscribeToPosition } from '@/lib/device/location';
import { useDevicePermission } from '@/lib/device/useDevicePermission';
import { getErrorCode } from '@/lib/errors';
import { useIsForeground } from '@/lib/useIsForeground';

import { useLocationSharing } from './useLocationSharing';

const PING_INTERVAL_MS = 10_000;
/** Accepts a fix that arrives just before the interval ends, instead of waiting for the next. */
const FIX_JITTER_MS = 500;

const useIsStreamPinging = create(() => false);

/** Throttles fixes instead of using a timer, which Android pauses in the background. */
function throttlePings(sendPing: (ping: PingCreate) => void): PositionListener {
  let lastSentAt = -Infinity;
  return ({ timestamp, ...position }) => {
    if (Date.now() - lastSentAt < PING_INTERVAL_MS - FIX_JITTER_MS) return;
    lastSentAt = Date.now();
    sendPing({ ...position, at: new Date(timestamp).toISOString() });
  };
}

/** Pings over the socket while the member shares their location and the app is in the foreground. */
export function useSharedLocationPings(): void {
  const { device, socket } = useWorkspace();
  const { isEnabled, isEnabledOnServer } = useLocationSharing();
  const permission = useDevicePermission('location', { request: isEnabled });
  const isForeground = useIsForeground();
  // A ping without the stream's id would remove the LIVE badge.
  const isStreamPinging = useIsStreamPinging();
  const isPinging =
    isEnabled && isEnabledOnServer && permission === 'granted' && isForeground && !isStreamPinging;

  useEffect(() => {
    if (!isPinging) return;
    return subscribeToPosition(
      device.location,
      throttlePings((ping) => socket.sendEvent({ type: 'location.ping', ...ping })),
    );
  }, [device, socket, isPinging]);
}

/**
 * Pings over HTTP for a stream with location, in the background too. `streamId` must become
 * non-null in the foreground, with the location permission granted.
 */
export function useStreamLocationPings(streamId: string | null): void {
  const { client, device } = useWorkspace();

  useEffect(() => {
    if (!streamId) return;
    const notification = { title: t('map.streamNoticeTitle'), body: t('map.streamNoticeBody') };
    // In the background, the event that ends the stream may never cause a render.
    async function stopIfStreamEnded(error: unknown, id: string): Promise<void> {
      if (getErrorCode(error) !== 'location_not_shared') return;
      const { data: stream } = await getStream({ client, path: { stream_id: id } });
      if (stream.endedAt) unsubscribe();
    }
    const unsubscribe = subscribeToPosition(
      {
        watchPosition: (listener) =>
          device.location.watchPositionInBackground(listener, notification),
      },
      // A failed ping is not retried, since the next one replaces it.
      throttlePings((ping) =>
        Promise.allSettled([
          createPing({ client, body: { ...ping, streamId } }).catch((error: unknown) =>
            stopIfStreamEnded(error, streamId),
          ),
        ]),
      ),
    );
    useIsStreamPinging.setState(true, true);
    return () => {
      unsubscribe();
      useIsStreamPinging.setState(false, true);
    };
  }, [client, device, streamId]);
}
