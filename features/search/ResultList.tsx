import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction, EmptyState, QueryPlaceholder, useContentStyle } from '@/components';
import { openAsset } from '@/features/assets';
import { useActiveServer, useRuntime, useWorkspace } from '@/features/workspace';
import type { SearchResult } from '@/lib/api';

import { ResultRow } from './ResultRow';
import type { SearchResults } from './useSearchResults';

export function ResultList({
  search,
  onOpen,
}: {
  search: SearchResults;
  onOpen(): void;
}): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const server = useActiveServer();
  const { orgId } = useWorkspace();

  function findForeignOrganisationName(result: SearchResult): string | undefined {
    return server?.account?.organisations.find(({ id }) => id === result.orgId && id !== orgId)
      ?.name;
  }

  async function openResult(result: SearchResult): Promise<void> {
    onOpen();
    const name = findForeignOrganisationName(result);
    if (server && name) {
      const isConfirmed = await confirmAction({
        title: t('search.switchTitle', { name }),
        message: t('search.switchMessage'),
        confirmLabel: t('search.switchAction'),
      });
      if (!isConfirmed) return;
      runtime.servers.updateAccount(server.id, { orgId: result.orgId });
      await runtime.updateWorkspace();
    }
    openAsset(result);
  }

  return (
    <FlashList
      data={search.results}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => (
        <ResultRow
          result={item}
          organisationName={findForeignOrganisationName(item)}
          onPress={() => openResult(item)}
        />
      )}
      contentContainerStyle={useContentStyle()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        search.results ? (
          <EmptyState
            icon="search"
            title={t('search.noResults')}
            message={t('search.noResultsHint')}
          />
        ) : (
          <QueryPlaceholder query={search.query} />
        )
      }
      onEndReached={search.loadNextPage}
    />
  );
}
