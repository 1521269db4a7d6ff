import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, confirmAction, Sheet } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { type MemberRead, removeMember, updateMember } from '@/lib/api';
import { describeError } from '@/lib/errors';

import { RoleChoices } from './RoleChoices';

export function MemberSheet({
  member,
  onClose,
}: {
  member: MemberRead;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [role, setRole] = useState(member.role);
  const request = { client: workspace.client, path: { user_id: member.userId } };
  const change = useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    onSuccess() {
      workspace.invalidateQueries(['listMembers']);
      onClose();
    },
  });

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('members.removeTitle', { name: member.displayName }),
      message: t('members.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) change.mutate(() => removeMember(request));
  }

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <RoleChoices value={role} onChange={setRole} />
      {change.error && (
        <Banner tone="warning" icon="alert-circle" message={describeError(change.error)} />
      )}
      <Button
        label={t('members.changeRole')}
        disabled={role === member.role}
        loading={change.isPending}
        onPress={() => change.mutate(() => updateMember({ ...request, body: { role } }))}
      />
      <Button tone="warning" label={t('members.remove')} onPress={requestRemoval} />
    </Sheet>
  );
}
