import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkspace } from '@/features/workspace';
import { getStreamOptions, listStreams, listStreamsQueryKey, type StreamRead } from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';

// A stream is useless offline, and its playback URL holds a token.
const TRANSIENT = { meta: { persist: false }, gcTime: 60_000 };

/** The active and just-ended streams of one session, or of the whole organisation. */
export function useStreams(sessionId?: string): UseQueryResult<StreamRead[]> {
  const { client } = useWorkspace();
  return useQuery({
    queryKey: listStreamsQueryKey({ client, query: { sessionId } }),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listStreams({ client, query: { ...page, sessionId }, signal })),
    ...TRANSIENT,
  });
}

export function useStream(streamId: string | undefined): UseQueryResult<StreamRead> {
  const { client } = useWorkspace();
  return useQuery({
    ...getStreamOptions({ client, path: { stream_id: streamId ?? '' } }),
    ...TRANSIENT,
    enabled: !!streamId,
  });
}
