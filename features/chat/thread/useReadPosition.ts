import { MutationObserver } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsOnline, useWorkspace } from '@/features/workspace';
import { advanceReadPosition, type ChannelRead } from '@/lib/api';

/**
 * Marks messages up to `lastSequence` as read while `isReading`. Returns the sequence after which
 * messages were unread when the reading began, or `Infinity` if none were.
 */
export function useReadPosition(
  { id: channelId, lastReadSequence, unreadCount }: ChannelRead,
  lastSequence: number,
  isReading: boolean,
): number {
  const { client, queryClient } = useWorkspace();
  const isOnline = useIsOnline();
  const [reading, setReading] = useState({ isReading: false, unreadAfter: Infinity });
  if (reading.isReading !== isReading) {
    setReading({ isReading, unreadAfter: unreadCount > 0 ? lastReadSequence : Infinity });
  }

  useEffect(() => {
    if (!isReading || !isOnline) return;
    const request = { client, path: { channel_id: channelId }, body: { sequence: lastSequence } };
    // `useMutation` would render the thread twice more for a state that nothing shows.
    const mutation = new MutationObserver(queryClient, {
      mutationFn: () => advanceReadPosition(request),
      retry: 2,
    });
    // After a failure, the next message or visit advances the position.
    void Promise.allSettled([mutation.mutate()]).then(mutation.reset);
  }, [client, queryClient, channelId, lastSequence, isReading, isOnline]);

  return reading.unreadAfter;
}
