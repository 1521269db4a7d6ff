import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Chip, ChipGroup } from '@/components';
import { spacing } from '@/constants/theme';
import { describeError } from '@/lib/errors';
import type { LinkStatus } from '@/lib/streaming/PeerLink';

interface PublisherStatusProps {
  viewerCount: number;
  linkStatus: LinkStatus;
  isRecorded: boolean;
}

export function PublisherStatus({
  viewerCount,
  linkStatus,
  isRecorded,
}: PublisherStatusProps): ReactNode {
  const { t } = useTranslation();
  const { isConnected, failureCount, quality, error } = linkStatus;
  const pendingState = failureCount > 0 ? 'reconnecting' : 'connecting';
  return (
    <View aria-live="polite" style={styles.status}>
      {!!error && (
        <Banner tone="warning" icon="alert-circle-outline" message={describeError(error)} />
      )}
      <ChipGroup>
        <Chip
          tone="overlay"
          icon="eye"
          label={t('streaming.viewerCount', { count: viewerCount })}
        />
        <Chip
          tone={isConnected && quality !== 'poor' ? 'overlay' : 'warning'}
          icon={isConnected ? 'cellular' : 'sync'}
          label={
            isConnected ? t(`streaming.quality.${quality}`) : t(`streaming.states.${pendingState}`)
          }
        />
        {isRecorded && <Chip tone="live" icon="radio-button-on" label={t('streaming.recorded')} />}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
