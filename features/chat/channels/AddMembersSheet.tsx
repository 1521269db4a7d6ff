import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, showErrorToast } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { addChannelMembers, type ChannelRead } from '@/lib/api';
import { CHANNEL_QUERIES } from '@/lib/workspace/invalidation';

import { MemberChecklist } from './MemberChecklist';

interface AddMembersSheetProps {
  channel: ChannelRead;
  onClose(): void;
}

export function AddMembersSheet({ channel, onClose }: AddMembersSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      addChannelMembers({
        client: workspace.client,
        path: { channel_id: channel.id },
        body: { memberIds },
      }),
    onError: showErrorToast,
    onSuccess() {
      workspace.invalidateQueries(CHANNEL_QUERIES);
      onClose();
    },
  });
  return (
    <Sheet title={t('chat.addPeople')} hasUnsavedChanges={memberIds.length > 0} onClose={onClose}>
      <MemberChecklist
        excludedIds={channel.memberIds}
        selectedIds={memberIds}
        onChange={setMemberIds}
      />
      <Button
        label={t('chat.addToGroup')}
        disabled={memberIds.length === 0}
        loading={isPending}
        onPress={() => mutate()}
      />
    </Sheet>
  );
}
