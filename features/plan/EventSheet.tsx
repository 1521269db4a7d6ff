import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Columns,
  DateField,
  FormTextField,
  SelectField,
  Sheet,
  showErrorToast,
  TimeField,
} from '@/components';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { useSessions } from '@/features/sessions';
import { useWorkspace } from '@/features/workspace';
import type { EventRead } from '@/lib/api';
import { formatDateTime } from '@/lib/format';
import { selectChanges } from '@/lib/plan/mergePlan';
import { buildTextSchema } from '@/lib/validation';

const DEFAULT_START_HOUR = 9;

const formSchema = z
  .object({
    title: buildTextSchema(MAX_TITLE_LENGTH),
    start: z.string(),
    end: z.string(),
    sessionId: z.string().nullable(),
  })
  .refine(({ start, end }) => dayjs(end).isAfter(start), {
    path: ['end'],
    error: () => t('errors.event_ends_before_start'),
  });

function buildNewEventValues(day: string | undefined): z.infer<typeof formSchema> {
  const start = dayjs(day).hour(DEFAULT_START_HOUR).startOf('hour');
  return {
    title: '',
    start: start.toISOString(),
    end: start.add(1, 'hour').toISOString(),
    sessionId: null,
  };
}

/** Edits `event`, or creates one on `day`. */
export function EventSheet({
  event,
  day,
  onClose,
}: {
  event?: EventRead;
  day?: string;
  onClose(): void;
}): ReactNode {
  const { outbox, orgId, userId } = useWorkspace();
  const [defaultValues] = useState(event ?? buildNewEventValues(day));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const { value: start, onChange: setStart } = useController({ control, name: 'start' }).field;
  const { value: end, onChange: setEnd } = useController({ control, name: 'end' }).field;
  const { value: sessionId, onChange: setSessionId } = useController({
    control,
    name: 'sessionId',
  }).field;

  /** Keeps the duration. */
  function moveStart(date: Date): void {
    setEnd(dayjs(date).add(dayjs(end).diff(start)).toISOString());
    setStart(date.toISOString());
  }

  function moveEnd(date: Date): void {
    setEnd(date.toISOString());
  }

  const submitForm = handleSubmit((fields) =>
    outbox
      .enqueue(
        event
          ? { type: 'event.update', event, changes: selectChanges(defaultValues, fields) }
          : {
              type: 'event.create',
              event: { ...fields, id: randomUUID(), orgId, ownerId: userId },
            },
      )
      .then(onClose, showErrorToast),
  );

  return (
    <Sheet
      title={t(event ? 'plan.editEvent' : 'plan.newEvent')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.titleField')}
        placeholder={t('plan.titlePlaceholder')}
      />
      <Columns>
        <DateField label={t('plan.startDate')} value={new Date(start)} onChange={moveStart} />
        <TimeField label={t('plan.startTime')} value={new Date(start)} onChange={moveStart} />
      </Columns>
      <Columns>
        <DateField label={t('plan.endDate')} value={new Date(end)} onChange={moveEnd} />
        <TimeField
          label={t('plan.endTime')}
          value={new Date(end)}
          error={formState.errors.end?.message}
          onChange={moveEnd}
        />
      </Columns>
      <SessionField value={sessionId} onChange={setSessionId} />
      <Button label={t('common.save')} loading={formState.isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}

function SessionField(props: {
  value: string | null;
  onChange(sessionId: string | null): void;
}): ReactNode {
  const sessions = [
    ...(useSessions({ state: 'live' }).data ?? []),
    ...(useSessions({ state: 'scheduled' }).data ?? []),
  ];
  const options = sessions.map(({ id, title, startsAt }) => ({
    value: id,
    title,
    subtitle: formatDateTime(startsAt),
  }));
  return (
    <SelectField
      label={t('plan.session')}
      icon="videocam-outline"
      options={[{ value: null, title: t('plan.noSession') }, ...options]}
      {...props}
    />
  );
}
