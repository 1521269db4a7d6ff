import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack, Header, IconButton, Screen, showErrorToast } from '@/components';
import { OfflineBanner, useHasPermission, useWorkspace } from '@/features/workspace';
import { type ChannelRead, removeChannelMember } from '@/lib/api';

import { RenameChannelButton } from '../channels/RenameChannelButton';
import { describeChannel } from '../labels';
import { useRouteChannelId } from '../navigation';
import { useChannel } from '../queries';
import { ChatThread } from './ChatThread';

function ChannelAction({ channel }: { channel: ChannelRead }): ReactNode {
  const { t } = useTranslation();
  const { client, userId } = useWorkspace();
  const canBroadcast = useHasPermission('broadcasts.post');
  const peerId = channel.memberIds.find((id) => id !== userId);

  function hideChannel(): void {
    const path = { channel_id: channel.id, user_id: userId };
    removeChannelMember({ client, path }).then(goBack, showErrorToast);
  }

  function openMembers(): void {
    router.push({ pathname: '/channels/[channelId]/members', params: { channelId: channel.id } });
  }

  if (channel.isSession) {
    return <IconButton icon="archive-outline" label={t('chat.hide')} onPress={hideChannel} />;
  }
  switch (channel.type) {
    case 'broadcast':
      return canBroadcast && <RenameChannelButton channel={channel} />;
    case 'group':
      return <IconButton icon="people-outline" label={t('chat.members')} onPress={openMembers} />;
    case 'direct':
      return (
        peerId && (
          <IconButton
            icon="person-outline"
            label={t('chat.viewProfile')}
            onPress={() =>
              router.push({ pathname: '/members/[userId]', params: { userId: peerId } })
            }
          />
        )
      );
  }
}

export function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const channelId = useRouteChannelId();
  const isFocused = useIsFocused();
  const { channel } = useChannel(channelId);
  return (
    <Screen style={{ paddingBottom: bottom }}>
      <Header
        title={channel?.name ?? t('chat.title')}
        subtitle={channel && describeChannel(channel)}
      >
        {channel && <ChannelAction channel={channel} />}
      </Header>
      <OfflineBanner />
      <ChatThread channelId={channelId} isActive={isFocused} />
    </Screen>
  );
}
