import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { useMembers, useServerEvent, useWorkspace } from '@/features/workspace';
import { listPositions, listPositionsQueryKey, type PositionRead } from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';
import { useNow } from '@/lib/useNow';

const STALE_AGE_MS = 60_000;
const EXPIRED_AGE_MS = 5 * 60_000;
const CLOCK_INTERVAL_MS = 5000;

export interface LiveMember extends PositionRead {
  name: string;
  ageMs: number;
  isStale: boolean;
}

/** The members who have a current position: those who stream first, then by name. */
export function useLiveMembers(): { members: LiveMember[]; isLoading: boolean } {
  const { client, queryClient } = useWorkspace();
  const now = useNow(CLOCK_INTERVAL_MS);
  const directory = useMembers();
  const queryKey = listPositionsQueryKey({ client });
  const positions = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchAllPages((query) => listPositions({ client, query, signal })),
    // Events are applied only while this hook is mounted.
    staleTime: 0,
  });

  useServerEvent((event) => {
    if (event.type !== 'location.update' && event.type !== 'location.removed') return;
    queryClient.setQueryData<PositionRead[]>(queryKey, (current) => {
      const others = current?.filter(({ userId }) => userId !== event.userId);
      return event.type === 'location.update' ? others?.concat(event) : others;
    });
  });

  const positionsByUserId = new Map(positions.data?.map((position) => [position.userId, position]));
  const members = (directory.data ?? [])
    .flatMap(({ userId, displayName }) => {
      const position = positionsByUserId.get(userId);
      if (!position) return [];
      const ageMs = Math.max(now - Date.parse(position.at), 0);
      return { ...position, name: displayName, ageMs, isStale: ageMs >= STALE_AGE_MS };
    })
    .filter(({ ageMs }) => ageMs < EXPIRED_AGE_MS)
    .sort((a, b) => Number(!!b.streamId) - Number(!!a.streamId));
  return { members, isLoading: positions.isLoading || directory.isLoading };
}

export function describePresence({ ageMs, isStale, streamId }: LiveMember): string {
  if (isStale) return t('map.updatedMinutesAgo', { minutes: Math.floor(ageMs / 60_000) });
  if (streamId) return t('map.streaming');
  if (ageMs < CLOCK_INTERVAL_MS) return t('map.updatedNow');
  return t('map.updatedSecondsAgo', { seconds: Math.floor(ageMs / 1000) });
}
