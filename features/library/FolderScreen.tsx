import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ChipGroup,
  EmptyState,
  goBack,
  Header,
  IconButton,
  QueryPlaceholder,
  Screen,
  useActionMenu,
} from '@/components';
import { spacing } from '@/constants/theme';
import { AssetGrid, useAssetList } from '@/features/assets';
import { useFolderActions, useFolderSummary, useFolderTree } from '@/features/folders';
import { useImport } from '@/features/importing';
import { FilterChips, FilterShortcutChip, useAssetFilter } from '@/features/tags';
import { UploadSummaryCard } from '@/features/uploads';
import { OfflineBanner } from '@/features/workspace';
import { hasCriteria } from '@/lib/library/assetFilter';
import type { LibraryFolder } from '@/lib/library/types';

import { Breadcrumbs } from './Breadcrumbs';
import { FloatingButtons } from './FloatingButtons';
import { NoAssetsState } from './NoAssetsState';
import { SubfolderGrid } from './SubfolderGrid';

export function FolderScreen(): ReactNode {
  const { t } = useTranslation();
  const { folderId } = useLocalSearchParams<{ folderId: string }>();
  const { tree, isLoaded, query } = useFolderTree();
  const folder = tree.findFolder(folderId);
  if (folder) return <FolderContents key={folder.id} folder={folder} />;
  return (
    <Screen>
      <Header title={t('library.title')} />
      {isLoaded ? (
        <EmptyState icon="folder-outline" title={t('errors.folder_not_found')} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

function FolderContents({ folder }: { folder: LibraryFolder }): ReactNode {
  const { t } = useTranslation();
  const { tree } = useFolderTree();
  const summariseFolder = useFolderSummary();
  const filtering = useAssetFilter();
  const list = useAssetList(folder.storage, folder.id, filtering.filter);
  const folderActions = useFolderActions();
  const importing = useImport(folder.id);
  const showMenu = useActionMenu();
  const subfolders = tree.listChildren(folder.id);

  const header = (
    <View style={styles.header}>
      <ChipGroup>
        <Breadcrumbs folder={folder} />
        <FilterChips controls={filtering} />
        <FilterShortcutChip name="order" controls={filtering} />
      </ChipGroup>
      <UploadSummaryCard />
      {subfolders.length > 0 && (
        <SubfolderGrid
          folders={subfolders}
          onLongPress={(child) => showMenu(child.name, folderActions.listActions(child))}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <Header title={folder.name} subtitle={summariseFolder(folder)}>
        <IconButton
          icon="options-outline"
          label={t('tags.filterAndSort')}
          onPress={filtering.openSheet}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.more')}
          onPress={() => showMenu(folder.name, folderActions.listActions(folder, goBack))}
        />
      </Header>
      <OfflineBanner />
      <AssetGrid
        list={list}
        isGroupedByDay={filtering.filter.sortKey === 'capturedAt'}
        header={header}
        floatingButtons={<FloatingButtons folderId={folder.id} onImport={importing.startImport} />}
        emptyState={
          subfolders.length > 0 && !hasCriteria(filtering.filter) ? null : (
            <NoAssetsState filtering={filtering} onImport={importing.startImport} />
          )
        }
      />
      {folderActions.sheet}
      {importing.sheet}
      {filtering.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: spacing.page },
});
