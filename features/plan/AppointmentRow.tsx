import dayjs from 'dayjs';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AgendaCard, Icon, IconButton, ListRow } from '@/components';
import { openSession } from '@/features/sessions';
import type { EventRead } from '@/lib/api';
import { formatDateTime, formatDay, formatTime, joinDetails, toDayString } from '@/lib/format';
import type { Appointment } from '@/lib/plan/agenda';

import { useAppointmentMenu } from './useAppointmentMenu';

/** Omits the day when the event ends on the day of its `start`. */
function describeEnd({ start, end }: EventRead): string {
  const time = dayjs(end).isSame(start, 'day') ? formatTime(end) : formatDateTime(end);
  return t('plan.until', { time });
}

/** `day` is the day whose agenda holds the row. A start on any other day is shown with its date. */
export function AppointmentRow({
  appointment,
  day,
}: {
  appointment: Appointment;
  day: string;
}): ReactNode {
  const { title, start, event, session } = appointment;
  const menu = useAppointmentMenu(appointment);
  return (
    <AgendaCard time={formatTime(start)} barColor={session ? 'live' : 'success'}>
      <ListRow
        title={title}
        titleLineCount={0}
        subtitle={joinDetails(
          toDayString(start) !== day && formatDay(start),
          session && t('plan.session'),
          event && describeEnd(event),
        )}
        trailing={session ? null : <Icon name="ellipsis-horizontal" color="outline" />}
        style={styles.details}
        onPress={menu.openMenu}
      />
      {session && (
        <IconButton
          icon="videocam"
          tone={session.state === 'live' ? 'live' : 'neutral'}
          label={t(session.state === 'ended' ? 'plan.viewSession' : 'sessions.joinNamed', {
            title: session.title,
          })}
          onPress={() => openSession(session.id)}
        />
      )}
      {menu.sheet}
    </AgendaCard>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
});
