import dayjs from 'dayjs';

import type { EventRead, SessionRead, TaskRead } from '@/lib/api';
import { toDayString } from '@/lib/format';

/** An event, a session, or an event with the session that it links to. */
export interface Appointment {
  id: string;
  title: string;
  start: string;
  event?: EventRead;
  session?: SessionRead;
}

export function listAppointments(events: EventRead[], sessions: SessionRead[]): Appointment[] {
  const eventAppointments = events.map((event) => ({
    id: event.id,
    title: event.title,
    start: event.start,
    event,
    session: sessions.find(({ id }) => id === event.sessionId),
  }));
  const unlinkedSessions = sessions.filter(
    (session) =>
      !events.some(
        (event) =>
          event.sessionId === session.id && overlapsDay(event, toDayString(session.startsAt)),
      ),
  );
  const sessionAppointments = unlinkedSessions.map((session) => ({
    id: session.id,
    title: session.title,
    start: session.startsAt,
    session,
  }));
  return [...eventAppointments, ...sessionAppointments].sort(
    (a, b) => Date.parse(a.start) - Date.parse(b.start),
  );
}

/** Days are in the device's zone. An event that ends at midnight does not reach the next day. */
function overlapsDay({ start, end }: EventRead, day: string): boolean {
  const dayStart = dayjs(day);
  return (
    Date.parse(start) < dayStart.add(1, 'day').startOf('day').valueOf() &&
    Date.parse(end) > dayStart.valueOf()
  );
}

export function selectAppointmentsOnDay(appointments: Appointment[], day: string): Appointment[] {
  return appointments.filter(({ event, start }) =>
    event ? overlapsDay(event, day) : toDayString(start) === day,
  );
}

export function isOverdue({ due, status }: TaskRead): boolean {
  return status !== 'done' && due !== null && due < toDayString(new Date());
}
