import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkspace } from '@/features/workspace';
import {
  listRecordings,
  listRecordingsQueryKey,
  listSharedItems,
  listSharedItemsQueryKey,
  type RecordingWithAssets,
  type SharedItemRead,
} from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';

/** Newest first. */
export function useSharedItems(sessionId: string): UseQueryResult<SharedItemRead[]> {
  const request = { client: useWorkspace().client, path: { session_id: sessionId } };
  return useQuery({
    queryKey: listSharedItemsQueryKey(request),
    queryFn: ({ signal }) =>
      fetchAllPages((query) => listSharedItems({ ...request, query, signal })),
  });
}

/** Newest first. */
export function useRecordings(sessionId: string): UseQueryResult<RecordingWithAssets[]> {
  const request = { client: useWorkspace().client, path: { session_id: sessionId } };
  return useQuery({
    queryKey: listRecordingsQueryKey(request),
    queryFn: ({ signal }) =>
      fetchAllPages((query) => listRecordings({ ...request, query, signal })),
  });
}
