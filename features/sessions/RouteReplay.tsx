import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components';
import { radius, spacing } from '@/constants/theme';
import { MiniMap } from '@/features/map';
import { AssetPlayer } from '@/features/playback';
import { useWorkspace } from '@/features/workspace';
import { listTrackPoints, listTrackPointsQueryKey } from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';
import type { Coordinates } from '@/lib/device/location';
import type { LibraryAsset } from '@/lib/library/types';

/** The mini-map of `location`. For a recorded stream, its pin can follow the playing video. */
export function RouteReplay({
  asset,
  location,
}: {
  asset: LibraryAsset;
  location: Coordinates;
}): ReactNode {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState<number | null>(null);
  const request = { client: useWorkspace().client, path: { asset_id: asset.id } };
  const { data: track = [] } = useQuery({
    queryKey: listTrackPointsQueryKey(request),
    queryFn: ({ signal }) =>
      fetchAllPages((query) => listTrackPoints({ ...request, query, signal })),
    enabled: asset.remote?.kind === 'video',
  });

  if (seconds === null) {
    return (
      <>
        <MiniMap location={location} />
        {track.length > 0 && (
          <Button
            tone="tonal"
            icon="play"
            label={t('sessions.replayRoute')}
            style={styles.item}
            onPress={() => setSeconds(0)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <View style={[styles.item, styles.player]}>
        <AssetPlayer asset={asset} onTimeUpdate={setSeconds} />
      </View>
      <MiniMap
        location={track.findLast(({ offsetMs }) => offsetMs <= seconds * 1000) ?? location}
      />
      <Text variant="caption" color="onSurfaceVariant" style={styles.item}>
        {t('sessions.routeHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  item: { marginTop: spacing.sm },
  player: { height: 260, overflow: 'hidden', borderRadius: radius.lg },
});
