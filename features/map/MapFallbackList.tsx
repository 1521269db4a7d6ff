import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, EmptyState, Screen, SectionTitle, TabHeader } from '@/components';
import { spacing } from '@/constants/theme';
import { AssetGrid, type AssetList } from '@/features/assets';
import { OfflineBanner } from '@/features/workspace';

import { SharingList } from './SharingList';
import type { LiveMember } from './useLiveMembers';

interface MapFallbackListProps {
  members: LiveMember[];
  assetList: AssetList;
}

/** The Map tab of a build that cannot show a map. */
export function MapFallbackList({ members, assetList }: MapFallbackListProps): ReactNode {
  const { t } = useTranslation();
  const header = (
    <View style={styles.header}>
      <Banner icon="map-outline" message={t('map.unavailable')} />
      <SectionTitle title={t('map.sharingCount', { count: members.length })} />
      <SharingList members={members} />
      <SectionTitle title={t('map.locatedAssets')} />
    </View>
  );
  const emptyState = (
    <EmptyState icon="location-outline" title={t('map.emptyTitle')} message={t('map.emptyMessage')}>
      <Button pill icon="camera" label={t('map.capture')} onPress={() => router.push('/capture')} />
    </EmptyState>
  );
  return (
    <Screen>
      <TabHeader title={t('map.title')} />
      <OfflineBanner />
      <AssetGrid list={assetList} header={header} emptyState={emptyState} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page },
});
