import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  BrandHero,
  Button,
  confirmAction,
  Header,
  restartNavigation,
  Screen,
  ScreenContent,
  ScreenFooter,
  showErrorToast,
  TabHeader,
  Text,
} from '@/components';
import { useActiveServer, useRuntime } from '@/features/workspace';
import type { Server } from '@/lib/workspace/identity';
import { countDeviceOnlyItems, deleteServerData } from '@/lib/workspace/serverData';

import { ServerRow } from './ServerRow';

export function ServerListScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { servers } = useStore(runtime.servers.store);
  const activeServer = useActiveServer();

  function switchServer(server: Server): void {
    runtime.servers.activateServer(server.id);
    restartNavigation();
  }

  async function removeServer(server: Server): Promise<void> {
    const count = await countDeviceOnlyItems(runtime.database, server.id);
    const isConfirmed = await confirmAction({
      title: t('servers.removeTitle', { label: server.label }),
      message: count > 0 ? t('servers.removeWithItems', { count }) : t('servers.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await runtime.servers.removeServer(server);
    await runtime.updateWorkspace();
    await deleteServerData(runtime.database, runtime.device.files, server.id);
  }

  return (
    <Screen>
      {servers.length === 0 ? (
        <BrandHero title={t('servers.emptyTitle')} message={t('servers.emptyMessage')} />
      ) : (
        <>
          {activeServer ? (
            <Header title={t('servers.title')} />
          ) : (
            <TabHeader title={t('servers.title')} />
          )}
          <ScreenContent>
            {servers.map((server) => (
              <ServerRow
                key={server.id}
                server={server}
                isActive={server.id === activeServer?.id}
                onPress={() => switchServer(server)}
                onRemove={() => removeServer(server).catch(showErrorToast)}
              />
            ))}
            <Text variant="caption" color="onSurfaceVariant" centered>
              {t('servers.listHint')}
            </Text>
          </ScreenContent>
        </>
      )}
      <ScreenFooter>
        <Button label={t('servers.add')} icon="add" onPress={() => router.push('/add-server')} />
      </ScreenFooter>
    </Screen>
  );
}
