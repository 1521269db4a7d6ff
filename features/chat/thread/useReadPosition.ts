import { useMutation } from '@tanstack/react-query';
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
  const { client } = useWorkspace();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: (sequence: number) =>
      advanceReadPosition({ client, path: { channel_id: channelId }, body: { sequence } }),
    retry: 2,
  });
  const [reading, setReading] = useState({ isReading: false, unreadAfter: Infinity });
  if (reading.isReading !== isReading) {
    setReading({ isReading, unreadAfter: unreadCount > 0 ? lastReadSequence : Infinity });
  }

  useEffect(() => {
    if (isReading && isOnline) mutate(lastSequence);
  }, [mutate, lastSequence, isReading, isOnline]);

  return reading.unreadAfter;
}
