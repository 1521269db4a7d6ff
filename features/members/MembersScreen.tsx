import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, ListRow, QueryPlaceholder, Section, useContentStyle } from '@/components';
import { useMembers, usePullToRefresh, useWorkspace } from '@/features/workspace';
import type { MemberRead } from '@/lib/api';
import { joinDetails } from '@/lib/format';

import { AdminScreen } from './AdminScreen';
import { InvitationSection } from './InvitationSection';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const members = useMembers();
  const [selectedMember, setSelectedMember] = useState<MemberRead | null>(null);
  const [isInviting, setIsInviting] = useState(false);
  return (
    <AdminScreen
      title={t('members.title')}
      action={
        <Button
          pill
          tone="inverse"
          label={t('members.invite')}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <FlashList
        data={members.data}
        keyExtractor={(member) => member.userId}
        renderItem={({ item: member }) => (
          <ListRow
            title={member.displayName}
            subtitle={joinDetails(
              t(`common.roles.${member.role}`),
              member.userId === userId && t('common.you'),
            )}
            leading={<Avatar name={member.displayName} />}
            onPress={() => setSelectedMember(member)}
          />
        )}
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={
          <>
            <InvitationSection />
            <Section title={t('members.members')} />
          </>
        }
        ListEmptyComponent={<QueryPlaceholder query={members} />}
        {...usePullToRefresh()}
      />
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </AdminScreen>
  );
}
