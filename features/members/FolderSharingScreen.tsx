import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  EmptyState,
  Icon,
  ListRow,
  QueryPlaceholder,
  useActionMenu,
  useContentStyle,
} from '@/components';
import { spacing } from '@/constants/theme';
import { getFolderIcon, useFolderActions, useFolderTree } from '@/features/folders';
import { useMembers } from '@/features/workspace';
import type { LibraryFolder } from '@/lib/library/types';

import { AdminScreen } from './AdminScreen';

export function FolderSharingScreen(): ReactNode {
  const { t } = useTranslation();
  const { tree, isLoaded, query } = useFolderTree();
  const members = useMembers().data;
  const folderActions = useFolderActions();
  const showMenu = useActionMenu();

  function renderFolder({ item: folder }: { item: LibraryFolder }): ReactElement {
    const owner = members?.find(({ userId }) => userId === folder.ownerId);
    return (
      <ListRow
        title={folder.name}
        subtitle={owner?.displayName ?? t('members.formerMember')}
        leading={<Icon name={getFolderIcon(folder)} size={26} color="accent" />}
        trailing={
          <Badge
            tone={folder.visibility === 'shared' ? 'tonal' : 'inverse'}
            label={t(`folders.visibility.${folder.visibility}`)}
          />
        }
        style={{ paddingLeft: tree.listPath(folder.parentId).length * spacing.lg }}
        onPress={() => showMenu(folder.name, folderActions.listActions(folder))}
      />
    );
  }

  return (
    <AdminScreen title={t('members.folderSharing')}>
      <FlashList
        data={tree.listBins('server').flatMap((bin) => tree.listSubtree(bin))}
        keyExtractor={(folder) => folder.id}
        renderItem={renderFolder}
        contentContainerStyle={useContentStyle()}
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState icon="folder-outline" title={t('library.noFolders')} />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
      />
      {folderActions.sheet}
    </AdminScreen>
  );
}
