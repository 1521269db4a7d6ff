import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner, Button, copyText, FormTextField, Sheet, Text } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { createInvitation, type InvitationRead } from '@/lib/api';
import { hasStatus } from '@/lib/api/errors';
import { zRole } from '@/lib/api/generated/zod.gen';
import { describeError } from '@/lib/errors';

import { RoleChoices } from './RoleChoices';

const formSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(z.regexes.unicodeEmail, { error: () => t('members.invalidEmail') }),
  role: zRole,
});

export function InviteSheet({ onClose }: { onClose(): void }): ReactNode {
  const workspace = useWorkspace();
  const [invitation, setInvitation] = useState<InvitationRead | null>(null);
  const { control, handleSubmit, setError, formState } = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', role: 'field' },
  });
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;

  const submitForm = handleSubmit(async (fields) => {
    try {
      const { data } = await createInvitation({
        client: workspace.client,
        body: { id: randomUUID(), ...fields },
      });
      workspace.invalidateQueries(['listInvitations']);
      setInvitation(data);
    } catch (error) {
      setError('email', {
        message: hasStatus(error, 422) ? t('members.invalidEmail') : describeError(error),
      });
    }
  });

  if (invitation) {
    return (
      <Sheet title={t('members.invited')} onClose={onClose}>
        <Text color="onSurfaceVariant">
          {t(invitation.isMailed ? 'members.mailed' : 'members.notMailed', {
            email: invitation.email,
          })}
        </Text>
        <Banner icon="link" message={invitation.link} />
        <Button
          icon="copy-outline"
          label={t('members.copyLink')}
          onPress={() => copyText(invitation.link).then(onClose)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('members.inviteTitle')} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="email"
        label={t('members.email')}
        hint={t('members.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleChoices value={role} onChange={setRole} />
      <Button label={t('members.invite')} loading={formState.isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
