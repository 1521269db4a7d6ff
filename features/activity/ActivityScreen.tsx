import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Columns,
  EmptyState,
  Header,
  IconCircle,
  ListRow,
  QueryPlaceholder,
  Screen,
  Section,
  SelectField,
  useContentStyle,
} from '@/components';
import {
  MemberField,
  OfflineBanner,
  useHasPermission,
  usePullToRefresh,
  useWorkspace,
} from '@/features/workspace';
import { type ActivityRead, listActivityInfiniteOptions } from '@/lib/api';
import { cursorPaging, loadNextPage } from '@/lib/api/pagination';
import { formatDay, formatTime } from '@/lib/format';

import { ACTION_FILTERS, describeEntry, findTargetRoute, getEntryIcon } from './entries';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const canReadAll = useHasPermission('activity.read_all');
  const [userId, setUserId] = useState<string | null>(null);
  const [filterName, setFilterName] = useState('all');
  const action = ACTION_FILTERS.flatMap(({ name, actions }) =>
    name === filterName ? actions : [],
  );
  const query = useInfiniteQuery({
    ...listActivityInfiniteOptions({ client, query: { userId, action } }),
    ...cursorPaging,
    staleTime: 0,
  });
  const entries = query.data?.pages.flatMap((page) => page.items);

  function renderEntry({ item: entry, index }: ListRenderItemInfo<ActivityRead>): ReactElement {
    const startsDay = index === 0 || !dayjs(entry.at).isSame(entries?.[index - 1]?.at, 'day');
    const route = findTargetRoute(entry);
    return (
      <View>
        {startsDay && <Section title={formatDay(entry.at)} />}
        <ListRow
          title={describeEntry(entry)}
          titleLineCount={4}
          value={formatTime(entry.at)}
          leading={<IconCircle icon={getEntryIcon(entry)} size={40} />}
          trailing={null}
          onPress={route ? () => router.navigate(route) : undefined}
        />
      </View>
    );
  }

  return (
    <Screen>
      <Header title={t('activity.title')} />
      <OfflineBanner />
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={renderEntry}
        contentContainerStyle={useContentStyle()}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Columns>
            {canReadAll && (
              <MemberField
                label={t('activity.member')}
                emptyTitle={t('activity.everyone')}
                value={userId}
                onChange={setUserId}
              />
            )}
            <SelectField<string>
              label={t('activity.action')}
              icon="options-outline"
              options={ACTION_FILTERS.map(({ name }) => ({
                value: name,
                title: t(`activity.filters.${name}`),
              }))}
              value={filterName}
              onChange={setFilterName}
            />
          </Columns>
        }
        ListEmptyComponent={
          entries ? (
            <EmptyState icon="time-outline" title={t('activity.empty')} />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        onEndReached={() => loadNextPage(query)}
        {...usePullToRefresh()}
      />
    </Screen>
  );
}
