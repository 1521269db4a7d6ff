import { useEffect, useEffectEvent } from 'react';

import type { ServerEvent } from '@/lib/api';

import { useWorkspace } from './context';

/** Calls `listener` for every socket event while the component is mounted. */
export function useServerEvent(listener: (event: ServerEvent) => void): void {
  const { socket } = useWorkspace();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe((event) => handleEvent(event)), [socket]);
}
