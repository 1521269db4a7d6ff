import { useEffect } from 'react';
import { create } from 'zustand';

/** The ids of the channels whose threads are on screen. */
export const useActiveChannelIds = create<string[]>(() => []);

export function useRegisterActiveChannel(channelId: string, isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    useActiveChannelIds.setState((ids) => [...ids, channelId], true);
    return () => useActiveChannelIds.setState((ids) => ids.filter((id) => id !== channelId), true);
  }, [channelId, isActive]);
}
