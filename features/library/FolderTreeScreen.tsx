import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, IconButton, Screen, ScreenContent, useActionMenu } from '@/components';
import { FolderTreeList, useFolderActions, useFolderTree } from '@/features/folders';
import { OfflineBanner, usePreference } from '@/features/workspace';

import { openFolder } from './openFolder';

export function FolderTreeScreen(): ReactNode {
  const { t } = useTranslation();
  const storage = usePreference('storage');
  const bins = useFolderTree().tree.listBins(storage);
  const folderActions = useFolderActions();
  const showMenu = useActionMenu();
  return (
    <Screen>
      <Header title={t('library.allFolders')} subtitle={t(`folders.storage.${storage}`)}>
        <IconButton
          icon="add"
          label={t('folders.newBin')}
          onPress={() => folderActions.startNewFolder(storage)}
        />
      </Header>
      <OfflineBanner />
      <ScreenContent>
        <FolderTreeList
          folders={bins}
          onPress={openFolder}
          onLongPress={(folder) => showMenu(folder.name, folderActions.listActions(folder))}
        />
        {bins.length === 0 && <EmptyState icon="folder-outline" title={t('library.noFolders')} />}
      </ScreenContent>
      {folderActions.sheet}
    </Screen>
  );
}
