import dayjs from 'dayjs';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, ListRow } from '@/components';
import { palette, radius, spacing } from '@/constants/theme';
import { openSession } from '@/features/sessions';
import { formatDateTime, formatTime, joinDetails } from '@/lib/format';
import type { Appointment } from '@/lib/plan/agenda';

import { useAppointmentMenu } from './useAppointmentMenu';

/** Omits the day from a time on `day`. */
function formatTimeFrom(day: string | undefined, time: string): string {
  return day && dayjs(time).isSame(day, 'day') ? formatTime(time) : formatDateTime(time);
}

/** `day` is the day whose agenda holds the row. */
export function AppointmentRow({
  appointment,
  day,
}: {
  appointment: Appointment;
  day?: string;
}): ReactNode {
  const { title, start, event, session } = appointment;
  const menu = useAppointmentMenu(appointment);
  const period =
    formatTimeFrom(day, start) + (event ? ` – ${formatTimeFrom(start, event.end)}` : '');
  return (
    <Card style={styles.card}>
      <View style={[styles.bar, { backgroundColor: session ? palette.live : palette.success }]} />
      <ListRow
        title={title}
        subtitle={joinDetails(period, session && t('plan.session'))}
        trailing={session ? null : <Icon name="ellipsis-horizontal" color="outline" />}
        style={styles.details}
        onPress={menu.openMenu}
      />
      {session && (
        <Button
          pill
          tone={session.state === 'live' ? 'live' : 'neutral'}
          label={t(session.state === 'ended' ? 'tasks.view' : 'plan.join')}
          onPress={() => openSession(session.id)}
        />
      )}
      {menu.sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { width: 4, height: 36, borderRadius: radius.full },
  details: { flex: 1 },
});
