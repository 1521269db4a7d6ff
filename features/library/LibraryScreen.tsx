import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ChipGroup,
  IconButton,
  Screen,
  SectionTitle,
  TabHeader,
  useActionMenu,
} from '@/components';
import { spacing } from '@/constants/theme';
import { AssetGrid, useAssetList } from '@/features/assets';
import { StorageTabs, useFolderActions, useFolderTree } from '@/features/folders';
import { useImport } from '@/features/importing';
import { FilterChips, useAssetFilter } from '@/features/tags';
import { MyTasksChip } from '@/features/tasks';
import { UploadSummaryCard } from '@/features/uploads';
import { OfflineBanner, useOrganisation, usePreference, useWorkspace } from '@/features/workspace';
import { hasCriteria } from '@/lib/library/assetFilter';

import { ActionCards } from './ActionCards';
import { BinCarousel } from './BinCarousel';
import { NoAssetsState } from './NoAssetsState';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useWorkspace();
  const organisation = useOrganisation();
  const storage = usePreference('storage');
  const bins = useFolderTree().tree.listBins(storage);
  const filtering = useAssetFilter();
  const list = useAssetList(storage, undefined, filtering.filter);
  const isFiltered = hasCriteria(filtering.filter);
  const folderActions = useFolderActions();
  const importing = useImport();
  const showMenu = useActionMenu();

  const header = (
    <View style={styles.header}>
      <View style={styles.tabs}>
        <StorageTabs
          value={storage}
          onChange={(value) => preferences.setState({ storage: value })}
        />
        <MyTasksChip />
      </View>
      <ActionCards
        onCapture={() => router.push('/capture')}
        onImport={importing.startImport}
        onNewFolder={() => folderActions.startNewFolder(storage)}
      />
      <UploadSummaryCard />
      {bins.length > 0 && !isFiltered && (
        <View>
          <SectionTitle
            title={t('library.bins')}
            action={
              <Button
                pill
                tone="link"
                label={t('library.showTree')}
                onPress={() => router.push('/folders')}
              />
            }
          />
          <BinCarousel
            bins={bins}
            onLongPress={(bin) => showMenu(bin.name, folderActions.listActions(bin))}
          />
        </View>
      )}
      <View>
        {list.assets.length > 0 && (
          <SectionTitle title={t(isFiltered ? 'library.matches' : 'library.recent')} />
        )}
        <ChipGroup>
          <FilterChips controls={filtering} />
        </ChipGroup>
      </View>
    </View>
  );

  return (
    <Screen>
      <TabHeader title={t('library.title')} subtitle={organisation?.name}>
        <IconButton
          icon="options-outline"
          label={t('tags.filterAndSort')}
          onPress={filtering.openSheet}
        />
        <IconButton
          icon="search"
          label={t('search.title')}
          onPress={() => router.push('/search')}
        />
      </TabHeader>
      <OfflineBanner />
      <AssetGrid
        list={list}
        header={header}
        emptyState={<NoAssetsState filtering={filtering} onImport={importing.startImport} />}
      />
      {folderActions.sheet}
      {importing.sheet}
      {filtering.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.page },
  tabs: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
