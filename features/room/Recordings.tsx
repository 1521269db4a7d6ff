import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, EmptyState, QueryPlaceholder, ScreenContent, Section } from '@/components';
import { spacing } from '@/constants/theme';
import { AssetRow, openAsset } from '@/features/assets';
import type { RecordingWithAssets } from '@/lib/api';
import { formatBytes, formatDuration, formatTime, joinDetails } from '@/lib/format';
import { fromRemoteAsset } from '@/lib/library/assetFields';

import { useRecordings } from './roomQueries';

function RecordingSection({ recording }: { recording: RecordingWithAssets }): ReactNode {
  const { t } = useTranslation();
  const { state, assets, createdAt, isInterrupted } = recording;
  return (
    <Section title={t('room.recordingAt', { time: formatTime(createdAt) })}>
      {isInterrupted && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={t('room.recordingInterrupted')}
          style={styles.banner}
        />
      )}
      {assets.length === 0 && (
        <Banner
          tone={state === 'failed' ? 'warning' : 'neutral'}
          icon="film-outline"
          message={t(`room.recordingStates.${state}`)}
          style={styles.banner}
        />
      )}
      {assets.map((asset) => (
        <AssetRow
          key={asset.id}
          asset={fromRemoteAsset(asset)}
          subtitle={joinDetails(
            asset.durationMs !== null && formatDuration(asset.durationMs),
            formatBytes(asset.sizeBytes),
          )}
          onPress={() => openAsset(asset)}
        />
      ))}
    </Section>
  );
}

export function RecordingList({ sessionId }: { sessionId: string }): ReactNode {
  return useRecordings(sessionId).data?.map((recording) => (
    <RecordingSection key={recording.id} recording={recording} />
  ));
}

export function RecordingsPage({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRecordings(sessionId);
  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <ScreenContent>
      <RecordingList sessionId={sessionId} />
      {query.data.length === 0 && (
        <EmptyState
          icon="film-outline"
          title={t('room.notRecordedTitle')}
          message={t('room.notRecordedMessage')}
        />
      )}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm },
});
