import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Chip, OptionChip, Screen } from '@/components';
import { spacing } from '@/constants/theme';
import { FilterChips, FilterShortcutChip, useAssetFilter } from '@/features/tags';
import { OfflineBanner, useActiveServer, useWorkspace } from '@/features/workspace';
import { hasCriteria } from '@/lib/library/assetFilter';

import { RecentSearches, rememberSearch } from './RecentSearches';
import { ResultList } from './ResultList';
import { SearchBar } from './SearchBar';
import { useSearchResults } from './useSearchResults';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const organisationCount = useActiveServer()?.account?.organisations.length ?? 0;
  const [text, setText] = useState('');
  const [allOrganisations, setAllOrganisations] = useState(false);
  const filtering = useAssetFilter();
  const search = useSearchResults(text, filtering.filter, allOrganisations);
  const saveSearch = (): void => rememberSearch(workspace, text.trim());

  return (
    <Screen>
      <SearchBar text={text} onChange={setText} onSubmit={saveSearch} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipRow}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="options-outline"
          label={t('tags.filter')}
          aria-label={t('tags.filterAndSort')}
          onPress={() => {
            Keyboard.dismiss();
            filtering.openSheet();
          }}
        />
        <FilterChips controls={filtering} />
        <FilterShortcutChip name="dates" controls={filtering} />
        <FilterShortcutChip name="order" controls={filtering} />
        {organisationCount > 1 && (
          <OptionChip
            role="checkbox"
            label={t('search.allOrganisations')}
            selected={allOrganisations}
            onPress={() => setAllOrganisations(!allOrganisations)}
          />
        )}
      </ScrollView>
      <OfflineBanner />
      {text.trim() !== '' || hasCriteria(filtering.filter) ? (
        <ResultList search={search} onOpen={saveSearch} />
      ) : (
        <RecentSearches onSelect={setText} />
      )}
      {filtering.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipRow: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
});
