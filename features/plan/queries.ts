import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Dayjs } from 'dayjs';

import { usePendingOperations, useWorkspace } from '@/features/workspace';
import {
  type EventRead,
  listEvents,
  listEventsQueryKey,
  listSessions,
  type ListSessionsData,
  listSessionsQueryKey,
  type SessionRead,
} from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';
import { type Appointment, listAppointments } from '@/lib/plan/agenda';
import { mergeEvents } from '@/lib/plan/mergePlan';

export function useAllSessions(filter: ListSessionsData['query']): UseQueryResult<SessionRead[]> {
  const { client } = useWorkspace();
  return useQuery({
    queryKey: [...listSessionsQueryKey({ client, query: filter }), 'allPages'],
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listSessions({ client, query: { ...filter, ...page }, signal })),
  });
}

/** The events and sessions from `start` until `end`, with queued changes, earliest first. */
export function useAppointments(
  start: Dayjs,
  end: Dayjs,
): { appointments: Appointment[]; query: UseQueryResult<EventRead[]> } {
  const { client } = useWorkspace();
  const range = { from: start.toISOString(), to: end.toISOString() };
  const sessions = useAllSessions(range).data ?? [];
  const query = useQuery({
    queryKey: listEventsQueryKey({ client, query: range }),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listEvents({ client, query: { ...range, ...page }, signal })),
  });
  const events = mergeEvents(query.data ?? [], usePendingOperations(query.dataUpdatedAt)).filter(
    (event) => start.isBefore(event.end) && end.isAfter(event.start),
  );
  return { appointments: listAppointments(events, sessions), query };
}
