import { QueryCache, QueryClient } from '@tanstack/react-query';

import { hasStatus, isRejection } from '@/lib/api/errors';
import { getErrorCode } from '@/lib/errors';

const STALE_TIME_MS = 60_000;
const MAX_RETRY_COUNT = 2;

export function shouldRetryRequest(failureCount: number, error: Error): boolean {
  return !isRejection(error) && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Socket events invalidate queries, so they seldom need to expire.
        staleTime: STALE_TIME_MS,
        // Anything fetched may be needed offline.
        gcTime: Infinity,
        retry: shouldRetryRequest,
      },
      // A write outside the outbox fails at once when offline instead of being paused.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        // The member lost access, so the cached data must not be shown again.
        if (hasStatus(error, 403, 404) && getErrorCode(error) !== 'unexpected_response') {
          query.setState({ data: undefined });
        }
      },
    }),
  });
}
