import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { t } from 'i18next';

import { showToast } from '@/components';
import { usePendingOperations, useServerEvent, useWorkspace } from '@/features/workspace';
import { listTasks, listTasksQueryKey, type TaskRead } from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';
import { mergeTasks } from '@/lib/plan/mergePlan';

const NO_DUE_DATE = '9999-12-31';

/** Every task that the member may see, with queued changes, earliest due first. */
export function useTasks(): { tasks: TaskRead[]; query: UseQueryResult<TaskRead[]> } {
  const { client } = useWorkspace();
  const query = useQuery({
    queryKey: listTasksQueryKey({ client }),
    queryFn: ({ signal }) => fetchAllPages((page) => listTasks({ client, query: page, signal })),
  });
  const tasks = mergeTasks(query.data ?? [], usePendingOperations(query.dataUpdatedAt));
  return {
    query,
    tasks: tasks.sort((a, b) => (a.due ?? NO_DUE_DATE).localeCompare(b.due ?? NO_DUE_DATE)),
  };
}

export function useAssignmentNotices(): void {
  useServerEvent((event) => {
    if (event.type !== 'task.assigned') return;
    showToast(t('tasks.assigned', { title: event.title }), {
      label: t('tasks.view'),
      onPress: () => router.navigate('/my-tasks'),
    });
  });
}
