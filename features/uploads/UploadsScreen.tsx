import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, EmptyState, Header, Screen, SwitchRow, useContentStyle } from '@/components';
import { spacing } from '@/constants/theme';
import { usePreference, useWorkspace } from '@/features/workspace';

import { ChangeRow, UploadRow } from './QueueRow';
import { useUploadQueue } from './useUploadQueue';

export function UploadsScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox, preferences } = useWorkspace();
  const isWifiOnly = usePreference('isWifiOnly');
  const { items, failedEntryIds } = useUploadQueue();
  return (
    <Screen>
      <Header title={t('uploads.title')}>
        {failedEntryIds.length > 0 && (
          <Button
            pill
            label={t('uploads.retryAll')}
            onPress={() => outbox.retryEntries(failedEntryIds)}
          />
        )}
      </Header>
      <FlashList
        data={items}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item: { entry, asset } }) =>
          asset ? <UploadRow entry={entry} asset={asset} /> : <ChangeRow entry={entry} />
        }
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={
          <Card style={styles.settings}>
            <SwitchRow
              icon="wifi"
              title={t('uploads.wifiOnly')}
              subtitle={t('uploads.wifiOnlyHint')}
              value={isWifiOnly}
              onChange={(value) => preferences.setState({ isWifiOnly: value })}
            />
          </Card>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title={t('uploads.emptyTitle')}
            message={t('uploads.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  settings: { marginBottom: spacing.md },
});
