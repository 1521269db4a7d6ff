import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { QueryStatus } from '@/components';
import { useAttributes, useWorkspace } from '@/features/workspace';
import { searchAssetsInfiniteOptions, type SearchResult } from '@/lib/api';
import { cursorPaging, loadNextPage } from '@/lib/api/pagination';
import { type AssetFilter, buildFilterQuery, hasCriteria } from '@/lib/library/assetFilter';

const TYPING_PAUSE_MS = 120;
const PAGE_SIZE = 30;

export interface SearchResults {
  /** Undefined until the server has answered. */
  results: SearchResult[] | undefined;
  query: QueryStatus;
  loadNextPage(): void;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

export function useSearchResults(
  text: string,
  filter: AssetFilter,
  allOrganisations: boolean,
): SearchResults {
  const { client } = useWorkspace();
  const attributes = useAttributes();
  const q = useDebouncedText(text.trim());
  const query = useInfiniteQuery({
    ...searchAssetsInfiniteOptions({
      client,
      query: { q, allOrganisations, limit: PAGE_SIZE, ...buildFilterQuery(filter, attributes) },
    }),
    ...cursorPaging,
    enabled: q !== '' || hasCriteria(filter),
    placeholderData: keepPreviousData,
  });
  // The previous results bridge a request, but must not stand in for one that cannot be sent.
  const pages = query.isPlaceholderData && !query.isFetching ? undefined : query.data?.pages;
  return {
    results: pages?.flatMap((page) => page.items),
    query,
    loadNextPage: () => loadNextPage(query),
  };
}
