import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { getMe } from '@/lib/api';

import { useWorkspace } from './context';
import { useIsOnline } from './storeHooks';

const MAX_RETRY_COUNT = 2;

interface ServerImageProps extends Omit<ImageProps, 'source'> {
  /** Relative to the server's base URL. */
  path: string;
  /** The default is the current organisation. */
  orgId?: string;
}

/** An image that needs the member's token. expo-image bypasses the client and its token refresh. */
export function ServerImage({ path, orgId, ...props }: ServerImageProps): ReactNode {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState({ path, count: 0, hasFailed: false });
  const { count, hasFailed } = attempt.path === path ? attempt : { count: 0, hasFailed: false };
  const [accessToken, setAccessToken] = useState(workspace.auth.peekAccessToken());

  useEffect(() => {
    void Promise.allSettled([workspace.auth.getAccessToken().then(setAccessToken)]);
  }, [workspace, path]);

  useEffect(() => {
    if (!hasFailed || !isOnline || count >= MAX_RETRY_COUNT) return;
    // Any API request refreshes an expired token.
    const retry = getMe({ client: workspace.client }).then(() => {
      setAccessToken(workspace.auth.peekAccessToken());
      setAttempt({ path, count: count + 1, hasFailed: false });
    });
    void Promise.allSettled([retry]);
  }, [workspace, path, count, hasFailed, isOnline]);

  const source = useMemo(
    () =>
      accessToken && {
        uri: workspace.baseUrl + path,
        headers: { ...workspace.buildHeaders(accessToken), 'X-Org-Id': orgId ?? workspace.orgId },
        cacheKey: workspace.scope + path,
      },
    [workspace, path, orgId, accessToken],
  );

  return (
    <Image
      key={count}
      source={source}
      recyclingKey={path}
      cachePolicy="memory-disk"
      onError={() => setAttempt({ path, count, hasFailed: true })}
      {...props}
    />
  );
}
