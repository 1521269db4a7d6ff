import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline, useWorkspace } from '@/features/workspace';
import { type StreamUpdate, updateStream } from '@/lib/api';
import { shouldRetryRequest } from '@/lib/workspace/queryClient';

/** Sends the publisher's settings to the server in order, and again after each reconnection. */
export function useStreamSettings(
  streamId: string | undefined,
  { isMuted, isPaused, withLocation }: StreamUpdate,
  isConnected: boolean,
): void {
  const { client } = useWorkspace();
  const isOnline = useIsOnline();
  const { mutate: sendSettings } = useMutation({
    scope: { id: 'stream-settings' },
    mutationFn: ({ id, ...body }: StreamUpdate & { id: string }) =>
      updateStream({ client, path: { stream_id: id }, body }),
    retry: shouldRetryRequest,
  });

  useEffect(() => {
    if (streamId && isOnline) sendSettings({ id: streamId, isMuted, isPaused, withLocation });
  }, [sendSettings, streamId, isMuted, isPaused, withLocation, isOnline, isConnected]);
}
