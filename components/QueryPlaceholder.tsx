import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

export interface QueryStatus {
  error: unknown;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

interface QueryPlaceholderProps {
  query: QueryStatus;
  skeleton?: ReactNode;
}

/** What a query without data shows: its offline, error or loading state. */
export function QueryPlaceholder({
  query,
  skeleton = <ListSkeleton />,
}: QueryPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.notCachedTitle')}
        message={t('common.notCachedMessage')}
      />
    );
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
