import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListRow, Section, showToast, Text, useActionMenu } from '@/components';
import { spacing } from '@/constants/theme';
import { RouteReplay } from '@/features/sessions';
import { useWorkspace } from '@/features/workspace';
import { updateAsset } from '@/lib/library/assetCommands';
import { getAssetLocation } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';

interface LocationSectionProps {
  asset: LibraryAsset;
  canManage: boolean;
}

export function LocationSection({ asset, canManage }: LocationSectionProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showMenu = useActionMenu();
  const location = getAssetLocation(asset);

  function openPicker(): void {
    router.push({ pathname: '/asset/[assetId]/location', params: { assetId: asset.id } });
  }

  async function removePin(): Promise<void> {
    const { lat, lng, locationSource } = asset;
    await updateAsset(workspace, asset, { lat: null, lng: null, locationSource: 'manual' });
    showToast(t('map.pinRemoved'), {
      label: t('common.undo'),
      onPress: () => updateAsset(workspace, asset, { lat, lng, locationSource }),
    });
  }

  function showPinMenu(): void {
    showMenu(t('assets.location'), [
      { label: t('map.movePin'), icon: 'move-outline', onPress: openPicker },
      { label: t('map.removePin'), icon: 'trash-outline', destructive: true, onPress: removePin },
    ]);
  }

  const action = canManage && (
    <Button
      pill
      tone="link"
      label={t(location ? 'map.changePin' : 'map.addPin')}
      onPress={location ? showPinMenu : openPicker}
    />
  );
  return (
    <Section title={t('assets.location')} action={action}>
      {location ? (
        <>
          <RouteReplay asset={asset} location={location} />
          <Text variant="caption" color="onSurfaceVariant" style={styles.source}>
            {t(`assets.locationSources.${asset.locationSource}`)}
          </Text>
        </>
      ) : (
        <ListRow icon="location-outline" color="onSurfaceVariant" title={t('assets.noLocation')} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  source: { marginTop: spacing.sm },
});
