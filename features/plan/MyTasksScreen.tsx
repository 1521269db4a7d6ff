import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  EmptyState,
  Header,
  QueryPlaceholder,
  Screen,
  ScreenContent,
  SectionTitle,
} from '@/components';
import { TaskRow, useTasks } from '@/features/tasks';
import { OfflineBanner, usePullToRefresh, useWorkspace } from '@/features/workspace';

import { AppointmentRow } from './AppointmentRow';
import { useAppointments } from './queries';

const MAX_DONE_TASKS = 10;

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
        {upcoming.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
        {doneTasks.length > 0 && <SectionTitle title={t('tasks.statuses.done')} />}
        {doneTasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </ScreenContent>
    </Screen>
  );
}
