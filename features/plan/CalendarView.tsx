import dayjs from 'dayjs';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { MonthCalendar, QueryPlaceholder, ScreenContent, Text } from '@/components';
import { palette } from '@/constants/theme';
import { AgendaTaskRow, useTasks } from '@/features/tasks';
import { usePullToRefresh } from '@/features/workspace';
import type { TaskRead } from '@/lib/api';
import { type Appointment, selectAppointmentsOnDay } from '@/lib/plan/agenda';

import { AppointmentRow } from './AppointmentRow';
import { useAppointments } from './queries';

interface DayAgenda {
  appointments: Appointment[];
  tasks: TaskRead[];
}

export function CalendarView({
  selectedDay,
  onSelectDay,
}: {
  selectedDay: string;
  onSelectDay(day: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const month = dayjs(selectedDay).startOf('month');
  // The grid also shows up to six days of each neighbouring month.
  const { appointments, query } = useAppointments(
    month.subtract(6, 'day'),
    month.add(1, 'month').add(6, 'day'),
  );
  const { tasks } = useTasks();

  function buildAgenda(day: string): DayAgenda {
    return {
      appointments: selectAppointmentsOnDay(appointments, day),
      tasks: tasks.filter((task) => task.due === day),
    };
  }

  const agenda = buildAgenda(selectedDay);
  return (
    <ScreenContent refreshControl={<RefreshControl {...pullToRefresh} />}>
      <MonthCalendar
        month={selectedDay}
        selectedDay={selectedDay}
        renderDayContent={(day) => <DayBars {...buildAgenda(day)} />}
        onChangeMonth={onSelectDay}
        onSelectDay={onSelectDay}
      />
      <Text variant="subheading" role="heading">
        {dayjs(selectedDay).format('dddd D MMMM')}
      </Text>
      {agenda.appointments.map((appointment) => (
        <AppointmentRow key={appointment.id} appointment={appointment} day={selectedDay} />
      ))}
      {agenda.tasks.map((task) => (
        <AgendaTaskRow key={task.id} task={task} />
      ))}
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data && agenda.appointments.length + agenda.tasks.length === 0 && (
        <Text color="onSurfaceVariant">{t('plan.nothingPlanned')}</Text>
      )}
    </ScreenContent>
  );
}

/** The first item of a day as a titled bar, and up to four more as marks below it. */
function DayBars({ appointments, tasks }: DayAgenda): ReactNode {
  const [first, ...others] = [
    ...appointments.map(({ id, title, session }) => ({
      id,
      title,
      backgroundColor: session ? palette.coralTint : palette.greenTint,
    })),
    ...tasks.map(({ id, title }) => ({ id, title, backgroundColor: palette.blueTint })),
  ];
  return (
    <View style={styles.bars}>
      {first && (
        <View style={[styles.bar, { backgroundColor: first.backgroundColor }]}>
          <Text variant="small" color="ink" centered compact>
            {first.title.split(' ')[0]}
          </Text>
        </View>
      )}
      <View style={styles.marks}>
        {others.slice(0, 4).map(({ id, backgroundColor }) => (
          <View key={id} style={[styles.mark, { backgroundColor }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { minHeight: 24, gap: 2 },
  bar: { paddingVertical: 1, borderRadius: 5 },
  marks: { flexDirection: 'row', gap: 2, paddingHorizontal: 3 },
  mark: { flex: 1, height: 4, borderRadius: 2 },
});
