import { useState } from 'react';

import { useWorkspace } from './context';

/** Returns the list props that refetch everything on screen. Other refetches show no spinner. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): Promise<void> } {
  const { connectivity, queryClient } = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await Promise.all([connectivity.probeServer(), queryClient.invalidateQueries()]);
      setRefreshing(false);
    },
  };
}
