import { Redirect } from 'expo-router';
import { type ReactNode, useEffect, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  ChoiceRow,
  EmptyState,
  Header,
  restartNavigation,
  Screen,
  ScreenContent,
  ScreenFooter,
  showErrorToast,
  TabHeader,
  Text,
} from '@/components';
import { useActiveServer, useOrganisation, useRuntime } from '@/features/workspace';

import { refreshOrganisations } from './organisations';

export function OrganisationPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const { servers } = useRuntime();
  const server = useActiveServer();
  const current = useOrganisation();
  const [isChecking, startCheck] = useTransition();

  // Offline, the stored list is shown.
  useEffect(() => void Promise.allSettled([refreshOrganisations(servers)]), [servers]);

  if (!server?.account) return <Redirect href="/sign-in" />;
  const { organisations } = server.account;

  function checkMembership(): void {
    startCheck(async () => {
      await refreshOrganisations(servers).catch(showErrorToast);
    });
  }

  return (
    <Screen>
      {current ? (
        <Header title={t('auth.organisations')} subtitle={server.label} />
      ) : (
        <TabHeader title={t('auth.organisations')} subtitle={server.label} />
      )}
      <ScreenContent>
        {organisations.length === 0 ? (
          <EmptyState
            icon="business-outline"
            title={t('auth.noOrganisation')}
            message={t('auth.noOrganisationMessage')}
          >
            <Button
              pill
              label={t('auth.checkAgain')}
              loading={isChecking}
              onPress={checkMembership}
            />
          </EmptyState>
        ) : (
          <Text color="onSurfaceVariant">{t('auth.chooseOrganisation')}</Text>
        )}
        {organisations.map(({ id, name, role }) => (
          <Card key={id}>
            <ChoiceRow
              title={name}
              subtitle={t(`common.roles.${role}`)}
              leading={<Avatar name={name} size={44} />}
              selected={id === current?.id}
              onPress={() => {
                servers.updateAccount(server.id, { orgId: id });
                restartNavigation();
              }}
            />
          </Card>
        ))}
      </ScreenContent>
      {!current && (
        <ScreenFooter>
          <Button
            label={t('profile.signOut')}
            tone="neutral"
            onPress={() => servers.getAuthSession(server).signOut().catch(showErrorToast)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
