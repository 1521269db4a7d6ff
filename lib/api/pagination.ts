import { MAX_PAGE_SIZE } from '@/constants/limits';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into generated infinite query options. */
export const cursorPaging = {
  initialPageParam: {},
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor: string | null; limit: number }) => Promise<{ data: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const { data } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return items;
}

/** The `onEndReached` action of a list that shows an infinite query. */
export function loadNextPage(query: {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
}): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}
