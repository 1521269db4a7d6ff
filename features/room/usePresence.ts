import { useEffect } from 'react';

import { useWorkspace } from '@/features/workspace';
import type { SessionRead } from '@/lib/api';

const PRESENCE_INTERVAL_MS = 10_000;

/** Lists the member as a participant while the room is open and has not ended. */
export function usePresence({ id: sessionId, state }: SessionRead): void {
  const { socket } = useWorkspace();
  const hasEnded = state === 'ended';

  useEffect(() => {
    if (hasEnded) return;
    const joinRoom = (): boolean => socket.sendEvent({ type: 'room.join', sessionId });
    const timer = setInterval(joinRoom, PRESENCE_INTERVAL_MS);
    const unsubscribe = socket.subscribe((event) => event.type === 'ready' && joinRoom());
    joinRoom();
    return () => {
      clearInterval(timer);
      unsubscribe();
      socket.sendEvent({ type: 'room.leave', sessionId });
    };
  }, [socket, sessionId, hasEnded]);
}
