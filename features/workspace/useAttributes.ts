import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type AttributeRead, listAttributesOptions, type PageAttributeRead } from '@/lib/api';

import { useWorkspace } from './context';

const NO_ATTRIBUTES: AttributeRead[] = [];

export function useAttributesQuery(): UseQueryResult<PageAttributeRead> {
  const { client } = useWorkspace();
  // Every tile observes this query, so only socket events refetch it.
  return useQuery({ ...listAttributesOptions({ client }), staleTime: Infinity });
}

export function useAttributes(): AttributeRead[] {
  return useAttributesQuery().data?.items ?? NO_ATTRIBUTES;
}
