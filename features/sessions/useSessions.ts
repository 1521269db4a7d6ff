import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkspace } from '@/features/workspace';
import { listSessions, listSessionsQueryKey, type SessionRead } from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';

export function useSessions(state: 'live' | 'scheduled'): UseQueryResult<SessionRead[]> {
  const { client } = useWorkspace();
  return useQuery({
    queryKey: listSessionsQueryKey({ client, query: { state } }),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listSessions({ client, query: { ...page, state }, signal })),
  });
}
