import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { joinDetails } from '@/lib/format';
import { isOverdue } from '@/lib/plan/agenda';

import { useTasks } from './useTasks';

export function MyTasksChip(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const tasks = useTasks().tasks.filter(
    (task) => task.assigneeId === userId && task.status !== 'done',
  );
  return (
    <Chip
      icon={tasks.some(isOverdue) ? 'alert-circle-outline' : 'checkbox-outline'}
      tone={tasks.length > 0 ? 'tonal' : 'neutral'}
      label={joinDetails(t('tasks.myTasks'), tasks.length > 0 && String(tasks.length))}
      onPress={() => router.push('/my-tasks')}
    />
  );
}
