import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isUncached, useWorkspace } from '@/features/workspace';
import {
  listSessions,
  type ListSessionsData,
  listSessionsQueryKey,
  type SessionRead,
} from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';

/** Fetches every page of the sessions that match `filter`. */
export function useSessions(
  filter: ListSessionsData['query'],
  enabled: boolean | typeof isUncached = true,
): UseQueryResult<SessionRead[]> {
  const { client } = useWorkspace();
  return useQuery({
    queryKey: listSessionsQueryKey({ client, query: filter }),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listSessions({ client, query: { ...filter, ...page }, signal })),
    enabled,
  });
}

export function useSessionPrefetch(): void {
  useSessions({ state: 'live' }, isUncached);
  useSessions({ state: 'scheduled' }, isUncached);
}
