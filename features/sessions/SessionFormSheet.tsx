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
  Sheet,
  showErrorToast,
  SwitchRow,
  TimeField,
} from '@/components';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { useWorkspace } from '@/features/workspace';
import { createSession, type SessionRead, startSession, updateSession } from '@/lib/api';
import { buildTextSchema } from '@/lib/validation';

import { openSession } from './navigation';

interface SessionForm {
  title: string;
  startsNow: boolean;
  startsAt: Date;
}

function buildSchema(session?: SessionRead): z.ZodType<SessionForm, SessionForm> {
  return z
    .object({
      title: buildTextSchema(MAX_TITLE_LENGTH),
      startsNow: z.boolean(),
      startsAt: z.date(),
    })
    .refine(
      ({ startsNow, startsAt }) =>
        startsNow || dayjs().isBefore(startsAt) || dayjs(startsAt).isSame(session?.startsAt),
      { path: ['startsAt'], error: t('sessions.timeInPast') },
    );
}

/** Creates a session, or edits `session`. */
export function SessionFormSheet({
  session,
  onClose,
}: {
  session?: SessionRead;
  onClose(): void;
}): ReactNode {
  const { client } = useWorkspace();
  // A second attempt after a lost response must not create a second session.
  const [id] = useState(() => session?.id ?? randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildSchema(session)),
    defaultValues: {
      title: session?.title ?? '',
      startsNow: !session,
      startsAt: dayjs(session?.startsAt ?? dayjs().add(1, 'hour').startOf('hour')).toDate(),
    },
  });
  const { field: startsNow } = useController({ control, name: 'startsNow' });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'startsAt' });

  async function saveSession(form: SessionForm): Promise<void> {
    const path = { session_id: id };
    const body = {
      title: form.title,
      startsAt: (form.startsNow ? new Date() : form.startsAt).toISOString(),
    };
    await (session
      ? updateSession({ client, path, body })
      : createSession({ client, body: { id, ...body } }));
    if (form.startsNow) await startSession({ client, path });
    onClose();
    if (form.startsNow) openSession(id);
  }

  const creationLabel = t(startsNow.value ? 'sessions.start' : 'sessions.schedule');
  return (
    <Sheet
      title={t(session ? 'sessions.edit' : 'sessions.new')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('sessions.titleField')}
        returnKeyType="done"
      />
      {!session && (
        <SwitchRow
          icon="flash-outline"
          title={t('sessions.startNow')}
          value={startsNow.value}
          onChange={startsNow.onChange}
        />
      )}
      {!startsNow.value && !session?.startedAt && (
        <Columns>
          <DateField label={t('sessions.date')} value={value} onChange={onChange} />
          <TimeField
            label={t('sessions.time')}
            value={value}
            error={fieldState.error?.message}
            onChange={onChange}
          />
        </Columns>
      )}
      <Button
        label={session ? t('common.save') : creationLabel}
        loading={formState.isSubmitting}
        onPress={handleSubmit((form) => saveSession(form).catch(showErrorToast))}
      />
    </Sheet>
  );
}
