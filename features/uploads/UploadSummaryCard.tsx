import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card, Icon, ProgressBar, Text, Touchable } from '@/components';
import { spacing } from '@/constants/theme';
import { useWorkspace } from '@/features/workspace';
import { formatBytes } from '@/lib/format';

import { useUploadQueue } from './useUploadQueue';

/** The progress of all uploads. It is hidden while there are none and nothing has failed. */
export function UploadSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const { items, failedEntryIds } = useUploadQueue();
  const progress = useStore(useWorkspace().uploader.progress);
  const assets = items.flatMap((item) => item.asset ?? []);
  const hasFailures = failedEntryIds.length > 0;
  if (assets.length === 0 && !hasFailures) return null;

  const totalBytes = assets.reduce((sum, asset) => sum + asset.sizeBytes, 0);
  const sentBytes = assets.reduce((sum, asset) => sum + (progress[asset.id] ?? 0), 0);
  const isRunning = assets.some((asset) => progress[asset.id] !== undefined);
  const title = hasFailures
    ? t('uploads.failedCount', { count: failedEntryIds.length })
    : t(isRunning ? 'uploads.uploadingCount' : 'uploads.waitingCount', { count: assets.length });

  return (
    <Touchable onPress={() => router.push('/uploads')}>
      <Card style={styles.card}>
        <Icon
          name={hasFailures ? 'alert-circle' : 'cloud-upload'}
          size={24}
          color={hasFailures ? 'error' : 'primary'}
        />
        <View style={styles.details}>
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            {totalBytes > 0 && (
              <Text variant="caption" color="onSurfaceVariant">
                {t('uploads.remaining', { size: formatBytes(totalBytes - sentBytes) })}
              </Text>
            )}
          </View>
          {totalBytes > 0 && <ProgressBar label={title} progress={sentBytes / totalBytes} />}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  details: { flex: 1, gap: spacing.sm },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
