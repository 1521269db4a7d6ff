import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  QueryPlaceholder,
  Screen,
  SectionTitle,
  TabHeader,
} from '@/components';
import { spacing } from '@/constants/theme';
import { OfflineBanner, usePullToRefresh } from '@/features/workspace';
import type { ChannelType } from '@/lib/api';

import { openChannel } from '../navigation';
import { useChannels } from '../queries';
import { ChannelRow } from './ChannelRow';

const SECTION_TYPES: ChannelType[] = ['broadcast', 'group', 'direct'];

function openNewChat(): void {
  router.push('/channels/new');
}

export function ChannelListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useChannels();
  const pullToRefresh = usePullToRefresh();
  const sections = SECTION_TYPES.map((type) => ({
    key: type,
    data: (query.data ?? []).filter((channel) => channel.type === type),
  })).filter(({ data }) => data.length > 0);

  const emptyState = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chat.emptyTitle')}
      message={t('chat.emptyMessage')}
    >
      <Button pill label={t('chat.startChat')} onPress={openNewChat} />
    </EmptyState>
  );
  return (
    <Screen>
      <TabHeader title={t('chat.title')}>
        <Button pill tone="inverse" icon="add" label={t('chat.newChat')} onPress={openNewChat} />
      </TabHeader>
      <OfflineBanner />
      {query.data ? (
        <SectionList
          sections={sections}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) => (
            <SectionTitle title={t(`chat.sections.${section.key}`)} />
          )}
          renderItem={({ item }) => <ChannelRow channel={item} onPress={openChannel} />}
          ListEmptyComponent={emptyState}
          contentContainerStyle={styles.list}
          {...pullToRefresh}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.page },
});
