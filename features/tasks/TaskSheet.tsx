import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Columns,
  confirmDeletion,
  DayField,
  FormTextField,
  Sheet,
  showErrorToast,
} from '@/components';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { MemberField, useHasPermission, useWorkspace } from '@/features/workspace';
import type { TaskRead } from '@/lib/api';
import { selectChanges } from '@/lib/plan/mergePlan';
import type { PlanOperation } from '@/lib/sync/operations/plan';
import { buildTextSchema } from '@/lib/validation';

const formSchema = z.object({
  title: buildTextSchema(MAX_TITLE_LENGTH),
  assigneeId: z.string().nullable(),
  due: z.string().nullable(),
});

/** Edits `task`, or creates one without it. */
export function TaskSheet({ task, onClose }: { task?: TaskRead; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { outbox, orgId, userId } = useWorkspace();
  const canDelete = useHasPermission('content.manage_all') || task?.ownerId === userId;
  const [defaultValues] = useState({
    title: task?.title ?? '',
    assigneeId: task?.assigneeId ?? null,
    due: task?.due ?? null,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const { value: assigneeId, onChange: setAssigneeId } = useController({
    control,
    name: 'assigneeId',
  }).field;
  const { value: due, onChange: setDue } = useController({ control, name: 'due' }).field;

  function saveOperation(operation: PlanOperation): Promise<void> {
    return outbox.enqueue(operation).then(onClose, showErrorToast);
  }

  const submitForm = handleSubmit((fields) =>
    saveOperation(
      task
        ? { type: 'task.update', task, changes: selectChanges(defaultValues, fields) }
        : {
            type: 'task.create',
            task: { ...fields, id: randomUUID(), orgId, ownerId: userId, status: 'open' },
          },
    ),
  );

  async function requestDeletion(): Promise<void> {
    if (task && (await confirmDeletion(task.title))) {
      await saveOperation({ type: 'task.delete', task });
    }
  }

  return (
    <Sheet
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.titleField')}
        placeholder={t('tasks.titlePlaceholder')}
      />
      <Columns>
        <MemberField
          label={t('tasks.assignee')}
          emptyTitle={t('tasks.unassigned')}
          value={assigneeId}
          onChange={setAssigneeId}
        />
        <DayField label={t('tasks.due')} value={due} onChange={setDue} />
      </Columns>
      {due !== null && (
        <Button pill tone="link" label={t('tasks.clearDue')} onPress={() => setDue(null)} />
      )}
      <Button label={t('common.save')} loading={formState.isSubmitting} onPress={submitForm} />
      {task && canDelete && (
        <Button tone="warning" label={t('common.delete')} onPress={requestDeletion} />
      )}
    </Sheet>
  );
}
