import dayjs from 'dayjs';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  EmptyState,
  Header,
  QueryPlaceholder,
  Screen,
  ScreenContent,
  SectionTitle,
  Text,
} from '@/components';
import { TaskRow, useTasks } from '@/features/tasks';
import { OfflineBanner, usePullToRefresh, useWorkspace } from '@/features/workspace';
import { formatDay, toDayString } from '@/lib/format';
import type { Appointment } from '@/lib/plan/agenda';

import { AppointmentRow } from './AppointmentRow';
import { useAppointments } from './queries';

const MAX_DONE_TASKS = 10;

/** `appointments` must be sorted by start. */
function AppointmentsByDay({ appointments }: { appointments: Appointment[] }): ReactNode {
  return appointments.map((appointment, index) => {
    const day = toDayString(appointment.start);
    const previous = appointments[index - 1];
    const isFirstOfDay = !previous || toDayString(previous.start) !== day;
    return (
      <Fragment key={appointment.id}>
        {isFirstOfDay && (
          <Text variant="label" color="onSurfaceVariant" role="heading">
            {formatDay(day)}
          </Text>
        )}
        <AppointmentRow appointment={appointment} day={day} />
      </Fragment>
    );
  });
}

export function MyTasksScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const pullToRefresh = usePullToRefresh();
  const { tasks, query } = useTasks();
  // The range changes weekly, so yesterday's cached response still serves offline.
  const { appointments } = useAppointments(
    dayjs().startOf('week'),
    dayjs().startOf('week').add(3, 'week'),
  );
  const upcoming = appointments.filter(
    ({ start, event, session }) =>
      session?.state !== 'ended' && !dayjs().isAfter(event?.end ?? start, 'day'),
  );
  const ownTasks = tasks.filter((task) => task.assigneeId === userId);
  const unfinishedTasks = ownTasks.filter((task) => task.status !== 'done');
  const doneTasks = ownTasks.filter((task) => task.status === 'done').slice(-MAX_DONE_TASKS);

  return (
    <Screen>
      <Header title={t('tasks.myTasks')} />
      <OfflineBanner />
      <ScreenContent refreshControl={<RefreshControl {...pullToRefresh} />}>
        {!query.data && <QueryPlaceholder query={query} />}
        {query.data && unfinishedTasks.length === 0 && (
          <EmptyState icon="checkmark-done" title={t('tasks.nothingToDo')} />
        )}
        {unfinishedTasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {upcoming.length > 0 && <SectionTitle title={t('plan.upcoming')} />}
        <AppointmentsByDay appointments={upcoming} />
        {doneTasks.length > 0 && <SectionTitle title={t('tasks.statuses.done')} />}
        {doneTasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </ScreenContent>
    </Screen>
  );
}
