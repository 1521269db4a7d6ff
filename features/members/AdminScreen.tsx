import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen } from '@/components';
import { OfflineBanner, useHasPermission, useOrganisation } from '@/features/workspace';

/** The frame of a screen for admins. Other members, who can arrive by a link, see a refusal. */
export function AdminScreen({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useHasPermission('members.manage');
  return (
    <Screen>
      <Header title={title} subtitle={useOrganisation()?.name}>
        {isAdmin && action}
      </Header>
      <OfflineBanner />
      {isAdmin ? (
        children
      ) : (
        <EmptyState icon="lock-closed-outline" title={t('errors.permission_denied')} />
      )}
    </Screen>
  );
}
