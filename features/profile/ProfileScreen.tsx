import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  confirmAction,
  ListRow,
  ProfileLayout,
  Screen,
  Section,
  showErrorToast,
} from '@/components';
import { ShareLocationRow } from '@/features/location-sharing';
import {
  useActiveServer,
  useHasPermission,
  useMembers,
  useOrganisation,
  useUserData,
  useWorkspace,
} from '@/features/workspace';
import { formatBytes } from '@/lib/format';
import { sumFileSizes } from '@/lib/library/deviceCopies';
import { selectUnsentItems } from '@/lib/sync/entries';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { auth, userId } = useWorkspace();
  const server = useActiveServer();
  const organisation = useOrganisation();
  const isAdmin = useHasPermission('members.manage');
  const members = useMembers().data;
  const member = members?.find((candidate) => candidate.userId === userId);
  const unsentCount = useUserData((data) => selectUnsentItems(data.outbox.values()).length);
  const usedBytes = useUserData((data) => sumFileSizes(data.assets.values()));

  async function signOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('profile.signOutTitle'),
      message:
        unsentCount > 0
          ? t('profile.signOutWithUnsent', { count: unsentCount })
          : t('profile.signOutMessage'),
      confirmLabel: t('profile.signOut'),
      destructive: true,
    });
    if (isConfirmed) await auth.signOut().catch(showErrorToast);
  }

  return (
    <Screen>
      <ProfileLayout name={member?.displayName ?? t('common.you')} role={organisation?.role}>
        <Section title={t('profile.workspace')}>
          <ListRow
            icon="business-outline"
            title={t('profile.organisation')}
            value={organisation?.name}
            onPress={() => router.push('/organisations')}
          />
          <ListRow
            icon="cloud-outline"
            title={t('profile.server')}
            value={server?.label}
            onPress={() => router.push('/servers')}
          />
          {isAdmin && (
            <>
              <ListRow
                icon="people-outline"
                title={t('members.title')}
                value={members && String(members.length)}
                onPress={() => router.push('/members')}
              />
              <ListRow
                icon="folder-open-outline"
                title={t('members.folderSharing')}
                onPress={() => router.push('/folder-sharing')}
              />
            </>
          )}
        </Section>
        <Section title={t('profile.thisPhone')}>
          <ShareLocationRow />
          <ListRow
            icon="cloud-upload-outline"
            title={t('uploads.title')}
            value={
              unsentCount > 0 ? t('profile.waiting', { count: unsentCount }) : t('profile.upToDate')
            }
            onPress={() => router.push('/uploads')}
          />
          <ListRow
            icon="phone-portrait-outline"
            title={t('storage.title')}
            value={formatBytes(usedBytes)}
            onPress={() => router.push('/storage')}
          />
        </Section>
        <Section title={t('profile.account')}>
          <ListRow
            icon="checkbox-outline"
            title={t('tasks.myTasks')}
            onPress={() => router.push('/my-tasks')}
          />
          <ListRow
            icon="time-outline"
            title={t('activity.title')}
            onPress={() => router.push('/activity')}
          />
          <ListRow
            icon="trash-outline"
            title={t('trash.title')}
            onPress={() => router.push('/trash')}
          />
          <ListRow
            icon="log-out-outline"
            color="error"
            title={t('profile.signOut')}
            trailing={null}
            onPress={signOut}
          />
        </Section>
      </ProfileLayout>
    </Screen>
  );
}
