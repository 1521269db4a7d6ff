import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Database } from './Database';

const MAX_STORED_QUERIES = 300;
const MAX_STORED_PAGES = 5;

function truncatePages(data: unknown): unknown {
  const isPaged = data instanceof Object && 'pages' in data && 'pageParams' in data;
  if (!isPaged) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, MAX_STORED_PAGES),
    pageParams: pageParams.slice(0, MAX_STORED_PAGES),
  };
}

export function clearQueryCache(database: Database): Promise<void> {
  return database.runTransaction([['DELETE FROM query_cache']]);
}

/** Loads the most recently fetched queries of `scope`, however old, and deletes all others. */
export async function restoreQueryCache(
  database: Database,
  scope: string,
  queryClient: QueryClient,
): Promise<void> {
  await database.runTransaction([
    [
      `DELETE FROM query_cache WHERE hash NOT IN
       (SELECT hash FROM query_cache WHERE scope = ? ORDER BY updated_at DESC LIMIT ?)`,
      scope,
      MAX_STORED_QUERIES,
    ],
  ]);
  const rows = await database.readRows<{ hash: string; data: string; updated_at: number }>(
    'SELECT hash, data, updated_at FROM query_cache',
  );
  for (const row of rows) {
    // A query's hash is the JSON of its key.
    queryClient.setQueryData(JSON.parse(row.hash), JSON.parse(row.data), {
      updatedAt: row.updated_at,
    });
  }
}

/** Stores each query's latest data unless its `meta.persist` is false. Returns a stop function. */
export function persistQueryCache(
  database: Database,
  scope: string,
  queryClient: QueryClient,
): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const { queryHash, meta, state } = event.query;
    const actionType = event.type === 'updated' ? event.action.type : event.type;
    if (meta?.persist === false) return;
    if (actionType === 'success') {
      const data = JSON.stringify(truncatePages(state.data));
      void database.runTransaction([
        [
          'REPLACE INTO query_cache VALUES (?, ?, ?, ?)',
          queryHash,
          scope,
          data,
          state.dataUpdatedAt,
        ],
      ]);
    } else if (
      actionType === 'removed' ||
      (actionType === 'setState' && state.data === undefined)
    ) {
      void database.runTransaction([['DELETE FROM query_cache WHERE hash = ?', queryHash]]);
    }
  });
}
