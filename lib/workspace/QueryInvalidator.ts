import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import type * as sdk from '@/lib/api/generated/sdk.gen';

/** The name of a generated function, which is the `_id` in its query keys. */
export type QueryName = keyof typeof sdk;

const BATCH_INTERVAL_MS = 200;

/** Refetches at once, then in batches, so that a burst of events causes few requests. */
export class QueryInvalidator {
  private readonly staleNames = new Set<QueryName>();
  private isRefetching = false;

  constructor(private readonly queryClient: QueryClient) {}

  invalidateQueries(names: QueryName[]): void {
    for (const name of names) this.staleNames.add(name);
    if (!this.isRefetching) void this.refetchStaleQueries();
  }

  private async refetchStaleQueries(): Promise<void> {
    this.isRefetching = true;
    while (this.staleNames.size > 0) {
      const names = [...this.staleNames];
      this.staleNames.clear();
      await Promise.all(
        names.map((name) => refetchQueries(this.queryClient, { queryKey: [{ _id: name }] })),
      );
      await new Promise((resolve) => setTimeout(resolve, BATCH_INTERVAL_MS));
    }
    this.isRefetching = false;
  }
}

export async function refetchQueries(
  queryClient: QueryClient,
  filters?: QueryFilters,
): Promise<void> {
  // `invalidateQueries` would adopt a first fetch that started before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
