import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import {
  ChipGroup,
  EmptyState,
  OptionChip,
  QueryPlaceholder,
  SectionTitle,
  useContentStyle,
} from '@/components';
import { spacing } from '@/constants/theme';
import { usePullToRefresh, useWorkspace } from '@/features/workspace';

import { TaskRow } from './TaskRow';
import { useTasks } from './useTasks';

export function TaskBoard(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const { tasks, query } = useTasks();
  const [showsAll, setShowsAll] = useState(true);
  const listedTasks = tasks.filter((task) => showsAll || task.assigneeId === userId);
  const sections = [
    {
      key: 'unfinished',
      title: t('tasks.toDo'),
      data: listedTasks.filter((task) => task.status !== 'done'),
    },
    {
      key: 'done',
      title: t('tasks.statuses.done'),
      data: listedTasks.filter((task) => task.status === 'done').reverse(),
    },
  ];

  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      renderSectionHeader={({ section }) => <SectionTitle title={section.title} />}
      renderItem={({ item }) => <TaskRow task={item} />}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, useContentStyle()]}
      ListHeaderComponent={
        <ChipGroup>
          <OptionChip
            label={t('tasks.all')}
            selected={showsAll}
            onPress={() => setShowsAll(true)}
          />
          <OptionChip
            label={t('tasks.mine')}
            selected={!showsAll}
            onPress={() => setShowsAll(false)}
          />
        </ChipGroup>
      }
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon="checkbox-outline"
            title={t('tasks.emptyTitle')}
            message={t('tasks.emptyMessage')}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
      {...usePullToRefresh()}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
