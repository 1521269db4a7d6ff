import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Header, IconCircle, ListRow, Screen, ScreenContent } from '@/components';
import { OfflineBanner, useHasPermission, useWorkspace } from '@/features/workspace';

import { openCreatedChannel } from '../navigation';
import { useDirectChannel } from '../queries';
import { getMemberRowProps } from './memberRow';
import { MemberSearchList } from './MemberSearchList';

export function NewChatScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const canBroadcast = useHasPermission('broadcasts.post');
  const directChannel = useDirectChannel(openCreatedChannel);
  return (
    <Screen>
      <Header title={t('chat.newChat')} />
      <OfflineBanner />
      <ScreenContent>
        <Card>
          <ListRow
            title={t('chat.new.group')}
            subtitle={t('chat.newHints.group')}
            leading={<IconCircle icon="people" tone="tonal" size={40} />}
            onPress={() => router.push('/channels/new-group')}
          />
          {canBroadcast && (
            <ListRow
              title={t('chat.new.broadcast')}
              subtitle={t('chat.newHints.broadcast')}
              leading={<IconCircle icon="megaphone" tone="inverse" size={40} />}
              onPress={() => router.push('/channels/new-broadcast')}
            />
          )}
        </Card>
        <MemberSearchList
          excludedIds={[userId]}
          renderMember={(member) => (
            <ListRow
              key={member.userId}
              disabled={directChannel.isPending}
              onPress={() => directChannel.mutate(member.userId)}
              {...getMemberRowProps(member)}
            />
          )}
        />
      </ScreenContent>
    </Screen>
  );
}
