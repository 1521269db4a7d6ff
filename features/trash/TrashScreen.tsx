import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, QueryPlaceholder, Screen, useContentStyle } from '@/components';
import { TRASH_RETENTION_DAYS } from '@/constants/limits';
import { OfflineBanner, usePullToRefresh, useWorkspace } from '@/features/workspace';
import {
  listTrashedAssetsInfiniteOptions,
  listTrashedFolders,
  listTrashedFoldersQueryKey,
} from '@/lib/api';
import { cursorPaging, fetchAllPages, loadNextPage } from '@/lib/api/pagination';

import { TrashedAssetRow, TrashedFolderRow } from './TrashRows';

export function TrashScreen(): ReactNode {
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const folders = useQuery({
    queryKey: listTrashedFoldersQueryKey({ client }),
    queryFn: () => fetchAllPages((query) => listTrashedFolders({ client, query })),
  });
  const assets = useInfiniteQuery({
    ...listTrashedAssetsInfiniteOptions({ client }),
    ...cursorPaging,
  });

  return (
    <Screen>
      <Header
        title={t('trash.title')}
        subtitle={t('trash.retention', { days: TRASH_RETENTION_DAYS })}
      />
      <OfflineBanner />
      <FlashList
        data={[
          ...(folders.data ?? []),
          ...(assets.data?.pages.flatMap((page) => page.items) ?? []),
        ]}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) =>
          'name' in item ? <TrashedFolderRow folder={item} /> : <TrashedAssetRow asset={item} />
        }
        contentContainerStyle={useContentStyle()}
        ListEmptyComponent={
          assets.data ? (
            <EmptyState
              icon="trash-outline"
              title={t('trash.emptyTitle')}
              message={t('trash.emptyMessage')}
            />
          ) : (
            <QueryPlaceholder query={assets} />
          )
        }
        onEndReached={() => loadNextPage(assets)}
        {...usePullToRefresh()}
      />
    </Screen>
  );
}
