import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ProgressBar, showErrorToast, Text } from '@/components';
import { spacing } from '@/constants/theme';
import { useWorkspace } from '@/features/workspace';
import { type ProcessingStatus, retryProcessing } from '@/lib/api';
import type { LibraryAsset } from '@/lib/library/types';

import { useUnfinishedProcessing } from './useUnfinishedProcessing';

interface StatusProps {
  assetId: string;
  status: ProcessingStatus;
}

/** The progress of the server's work on `asset`, or the reason for its failure with Retry. */
export function ProcessingBanner({ asset }: { asset: LibraryAsset }): ReactNode {
  const status = useUnfinishedProcessing(asset);
  return status && <StatusMessage assetId={asset.id} status={status} />;
}

/** The same message in place of a player. */
export function ProcessingState(props: StatusProps): ReactNode {
  return (
    <View style={styles.state}>
      <StatusMessage {...props} />
    </View>
  );
}

function StatusMessage({ assetId, status: { step, progress, failure } }: StatusProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();

  async function requestRetry(): Promise<void> {
    await retryProcessing({ client: workspace.client, path: { asset_id: assetId } });
    workspace.invalidateQueries(['getAsset', 'getProcessingStatus']);
  }

  if (failure) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle"
        message={t(`playback.failures.${failure}`)}
        action={{ label: t('common.retry'), onPress: () => requestRetry().catch(showErrorToast) }}
      />
    );
  }
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text variant="label">{t(`playback.steps.${step}`)}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t('common.percent', { value: Math.floor(progress * 100) })}
        </Text>
      </View>
      <ProgressBar progress={progress} label={t(`playback.steps.${step}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, justifyContent: 'center', padding: spacing.page },
  progress: { gap: spacing.sm, paddingVertical: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
