import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { copyText, IconCircle, ListRow, Section, useActionMenu } from '@/components';
import { useWorkspace } from '@/features/workspace';
import {
  type InvitationRead,
  listInvitations,
  listInvitationsQueryKey,
  revokeInvitation,
} from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';
import { formatDay, joinDetails } from '@/lib/format';

export function InvitationSection(): ReactNode {
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const showMenu = useActionMenu();
  const { data: invitations = [], refetch } = useQuery({
    queryKey: listInvitationsQueryKey({ client }),
    queryFn: () => fetchAllPages((query) => listInvitations({ client, query })),
    staleTime: 0,
  });

  function openMenu({ id, email, link }: InvitationRead): void {
    showMenu(email, [
      { label: t('members.copyLink'), icon: 'copy-outline', onPress: () => copyText(link) },
      {
        label: t('members.revoke'),
        icon: 'close-circle-outline',
        destructive: true,
        onPress: () => revokeInvitation({ client, path: { invitation_id: id } }).finally(refetch),
      },
    ]);
  }

  if (invitations.length === 0) return null;
  return (
    <Section title={t('members.invitations')}>
      {invitations.map((invitation) => (
        <ListRow
          key={invitation.id}
          title={invitation.email}
          subtitle={joinDetails(
            t(`common.roles.${invitation.role}`),
            formatDay(invitation.createdAt),
          )}
          leading={<IconCircle icon="mail-outline" size={40} />}
          onPress={() => openMenu(invitation)}
        />
      ))}
    </Section>
  );
}
