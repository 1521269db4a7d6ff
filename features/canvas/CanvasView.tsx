import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { ErrorState, QueryPlaceholder } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { createCanvasToken } from '@/lib/api';
import { AppError } from '@/lib/errors';

import { CanvasBoard, type CanvasProps } from './CanvasBoard';

/** Tokens last an hour. */
const TOKEN_RENEWAL_INTERVAL_MS = 20 * 60_000;

export function CanvasView(props: CanvasProps): ReactNode {
  const { client } = useWorkspace();
  const [hasPageFailed, setHasPageFailed] = useState(false);
  const path = { session_id: props.session.id };
  const query = useQuery({
    queryKey: [{ _id: 'createCanvasToken', path }],
    queryFn: async () => (await createCanvasToken({ client, path })).data.token,
    refetchInterval: TOKEN_RENEWAL_INTERVAL_MS,
    meta: { persist: false },
    gcTime: 0,
  });

  if (!query.data) return <QueryPlaceholder query={query} />;
  if (hasPageFailed) {
    return (
      <ErrorState
        error={new AppError('canvas_unavailable')}
        onRetry={() => setHasPageFailed(false)}
      />
    );
  }
  return <CanvasBoard {...props} token={query.data} onError={() => setHasPageFailed(true)} />;
}
