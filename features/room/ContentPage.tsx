import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryPlaceholder } from '@/components';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/features/workspace';
import type { AssetRead, SessionRead } from '@/lib/api';

import { RecordingList } from './Recordings';
import { useSharedItems } from './roomQueries';
import { SharedItemRow } from './SharedItemRow';

interface ContentPageProps {
  session: SessionRead;
  onOpenOnCanvas(asset: AssetRead): void;
}

/** The shared assets. Recordings follow them until the session ends and they get their own page. */
export function ContentPage({ session, onOpenOnCanvas }: ContentPageProps): ReactNode {
  const { t } = useTranslation();
  const query = useSharedItems(session.id);
  const pullToRefresh = usePullToRefresh();
  const hasEnded = session.state === 'ended';
  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.assetId}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <SharedItemRow item={item} onOpenOnCanvas={hasEnded ? undefined : onOpenOnCanvas} />
        </View>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="images-outline"
          title={t('room.noContentTitle')}
          message={hasEnded ? undefined : t('room.noContentMessage')}
        />
      }
      ListFooterComponent={hasEnded ? null : <RecordingList sessionId={session.id} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md },
  item: { marginBottom: spacing.sm },
});
