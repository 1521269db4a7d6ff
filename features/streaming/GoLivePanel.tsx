import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, createThemedStyles, Text, useContentStyle } from '@/components';
import { radius, spacing } from '@/constants/theme';
import { useOrganisation } from '@/features/workspace';
import type { SessionRead } from '@/lib/api';
import { joinDetails } from '@/lib/format';

import { LocationCard } from './LocationCard';
import type { Publisher } from './usePublisher';

export function GoLivePanel({
  publisher,
  session,
}: {
  publisher: Publisher;
  session?: SessionRead;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const organisation = useOrganisation();
  const isLive = !!publisher.stream?.hasVideo;
  return (
    <ScrollView
      bounces={false}
      style={styles.panel}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      <View>
        <Text variant="heading" role="heading">
          {t(isLive ? 'streaming.youAreLive' : 'streaming.goLive')}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails(
            t('streaming.audience', { name: session?.title ?? organisation?.name }),
            !session && t('streaming.notRecorded'),
            session?.recording && !isLive && t('streaming.recorded'),
          )}
        </Text>
      </View>
      <LocationCard
        isOn={publisher.withLocation}
        onChange={(withLocation) => publisher.changeSettings({ withLocation })}
      />
      {isLive ? (
        <Button
          tone="inverse"
          icon="stop"
          label={t('streaming.stop')}
          onPress={() => publisher.stopStream()}
        />
      ) : (
        <Button
          tone="live"
          icon="radio-outline"
          label={t('streaming.start')}
          disabled={!publisher.camera}
          loading={publisher.isStarting}
          onPress={() => publisher.startVideo()}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 0,
    maxHeight: '65%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, paddingTop: spacing.xl },
}));
