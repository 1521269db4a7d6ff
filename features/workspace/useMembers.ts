import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMembers, listMembersQueryKey, type MemberRead } from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';

import { useWorkspace } from './context';

/** Every member of the organisation, ordered by name. */
export function useMembers(): UseQueryResult<MemberRead[]> {
  const { client } = useWorkspace();
  return useQuery({
    queryKey: listMembersQueryKey({ client }),
    queryFn: ({ signal }) => fetchAllPages((query) => listMembers({ client, query, signal })),
  });
}
