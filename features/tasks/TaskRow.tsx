import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AgendaCard, Badge, Card, IconButton, ListRow, showErrorToast } from '@/components';
import { spacing } from '@/constants/theme';
import { useHasPermission, useMembers, useWorkspace } from '@/features/workspace';
import type { TaskRead } from '@/lib/api';
import { formatDay, joinDetails } from '@/lib/format';
import { isOverdue } from '@/lib/plan/agenda';

import { TaskSheet } from './TaskSheet';

const STATUS_BUTTONS = {
  open: { icon: 'square-outline', tone: 'neutral', next: 'doing' },
  doing: { icon: 'hourglass-outline', tone: 'tonal', next: 'done' },
  done: { icon: 'checkmark', tone: 'inverse', next: 'open' },
} as const;

function DueBadge({ task }: { task: TaskRead }): ReactNode {
  const { t } = useTranslation();
  if (!task.due) return null;
  const day = formatDay(task.due);
  return isOverdue(task) ? (
    <Badge
      tone="warning"
      icon="alert-circle"
      label={joinDetails(t('tasks.overdue'), day)}
      style={styles.due}
    />
  ) : (
    <Badge
      tone="neutral"
      icon="calendar-outline"
      label={t('tasks.dueOn', { day })}
      style={styles.due}
    />
  );
}

function StatusButton({ task }: { task: TaskRead }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const { icon, tone, next } = STATUS_BUTTONS[task.status];

  function advanceStatus(): void {
    void selectionAsync();
    outbox.enqueue({ type: 'task.update', task, changes: { status: next } }).catch(showErrorToast);
  }

  return (
    <IconButton
      icon={icon}
      tone={tone}
      label={t(`tasks.advanceTo.${next}`, { title: task.title })}
      onPress={advanceStatus}
    />
  );
}

function TaskDetails({ task, footer }: { task: TaskRead; footer?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const canEdit = useHasPermission('plan.manage');
  const assignee = useMembers().data?.find((member) => member.userId === task.assigneeId);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        title={task.title}
        titleLineCount={0}
        subtitle={joinDetails(
          t(`tasks.statuses.${task.status}`),
          task.assigneeId !== userId && (assignee?.displayName ?? t('tasks.unassigned')),
        )}
        footer={footer}
        trailing={null}
        style={styles.details}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <TaskSheet task={task} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function TaskRow({ task }: { task: TaskRead }): ReactNode {
  return (
    <Card style={styles.card}>
      <StatusButton task={task} />
      <TaskDetails task={task} footer={<DueBadge task={task} />} />
    </Card>
  );
}

/** A task in the agenda of its due day. */
export function AgendaTaskRow({ task }: { task: TaskRead }): ReactNode {
  const { t } = useTranslation();
  return (
    <AgendaCard time={t('tasks.dueShort')} barColor="accent">
      <TaskDetails
        task={task}
        footer={
          isOverdue(task) && (
            <Badge
              tone="warning"
              icon="alert-circle"
              label={t('tasks.overdue')}
              style={styles.due}
            />
          )
        }
      />
      <StatusButton task={task} />
    </AgendaCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  details: { flex: 1 },
  due: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
