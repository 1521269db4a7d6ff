import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  confirmAction,
  Header,
  IconButton,
  ListRow,
  QueryPlaceholder,
  Screen,
  ScreenContent,
  Section,
  showErrorToast,
} from '@/components';
import { OfflineBanner, useHasPermission, useMembers, useWorkspace } from '@/features/workspace';
import { type ChannelRead, type MemberRead, removeChannelMember } from '@/lib/api';
import { CHANNEL_QUERIES } from '@/lib/workspace/invalidation';

import { describeChannel } from '../labels';
import { useRouteChannelId } from '../navigation';
import { useChannel } from '../queries';
import { AddMembersSheet } from './AddMembersSheet';
import { getMemberRowProps } from './memberRow';
import { RenameChannelButton } from './RenameChannelButton';

function GroupMembers({ channel }: { channel: ChannelRead }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [isAdding, setIsAdding] = useState(false);
  const canRemove = useHasPermission('content.manage_all') || channel.ownerId === workspace.userId;
  const members = useMembers().data?.filter(({ userId }) => channel.memberIds.includes(userId));

  async function removeMember(userId: string): Promise<void> {
    const { client } = workspace;
    await removeChannelMember({ client, path: { channel_id: channel.id, user_id: userId } });
    workspace.invalidateQueries(CHANNEL_QUERIES);
  }

  async function requestRemoval({ userId, displayName }: MemberRead): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chat.removeTitle', { name: displayName }),
      message: t('chat.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) await removeMember(userId).catch(showErrorToast);
  }

  async function requestLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chat.leaveTitle', { name: channel.name }),
      message: t('chat.leaveMessage'),
      confirmLabel: t('chat.leave'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(workspace.userId).then(() => router.dismissTo('/chat'), showErrorToast);
  }

  function renderMember(member: MemberRead): ReactNode {
    const isOwn = member.userId === workspace.userId;
    const removeButton = canRemove && !isOwn && (
      <IconButton
        icon="person-remove-outline"
        label={t('chat.removeMember', { name: member.displayName })}
        onPress={() => requestRemoval(member)}
      />
    );
    return (
      <ListRow
        key={member.userId}
        value={isOwn ? t('common.you') : undefined}
        trailing={removeButton}
        {...getMemberRowProps(member)}
      />
    );
  }

  return (
    <ScreenContent>
      <Section
        title={t('chat.members')}
        action={
          <Button pill tone="link" label={t('chat.addPeople')} onPress={() => setIsAdding(true)} />
        }
      >
        {members?.map(renderMember)}
      </Section>
      <Button tone="warning" icon="exit-outline" label={t('chat.leave')} onPress={requestLeaving} />
      {isAdding && <AddMembersSheet channel={channel} onClose={() => setIsAdding(false)} />}
    </ScreenContent>
  );
}

export function GroupScreen(): ReactNode {
  const { t } = useTranslation();
  const { channel, query } = useChannel(useRouteChannelId());
  return (
    <Screen>
      <Header
        title={channel?.name ?? t('chat.members')}
        subtitle={channel && describeChannel(channel)}
      >
        {channel && <RenameChannelButton channel={channel} />}
      </Header>
      <OfflineBanner />
      {channel ? <GroupMembers channel={channel} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}
