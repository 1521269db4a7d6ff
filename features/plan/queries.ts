import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Dayjs } from 'dayjs';

import { useSessions } from '@/features/sessions';
import { usePendingOperations, useWorkspace } from '@/features/workspace';
import { type EventRead, listEvents, listEventsQueryKey } from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';
import { type Appointment, listAppointments } from '@/lib/plan/agenda';
import { mergeEvents } from '@/lib/plan/mergePlan';

/** The events and sessions from `start` until `end`, with queued changes, earliest first. */
export function useAppointments(
  start: Dayjs,
  end: Dayjs,
): { appointments: Appointment[]; query: UseQueryResult<EventRead[]> } {
  const { client } = useWorkspace();
  const range = { from: start.toISOString(), to: end.toISOString() };
  const sessions = useSessions(range).data ?? [];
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
