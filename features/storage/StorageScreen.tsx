import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Header,
  IconButton,
  Screen,
  ScreenContent,
  Section,
  showErrorToast,
  showToast,
  Text,
} from '@/components';
import { palette } from '@/constants/theme';
import { AssetRow } from '@/features/assets';
import { useUserData, useWorkspace } from '@/features/workspace';
import { formatBytes, joinDetails } from '@/lib/format';
import { fromDeviceAsset } from '@/lib/library/assetFields';
import {
  freeUpSpace,
  selectRemovableCopies,
  setKeptOffline,
  sumFileSizes,
} from '@/lib/library/deviceCopies';
import type { DeviceAsset } from '@/lib/library/types';

import { UsageChart } from './UsageChart';

const CATEGORIES = [
  { name: 'uploaded', color: palette.accent },
  { name: 'keptOffline', color: palette.success },
  { name: 'waiting', color: palette.yellow },
  { name: 'local', color: palette.live },
] as const;

function getCategoryName(asset: DeviceAsset): (typeof CATEGORIES)[number]['name'] {
  if (asset.storage === 'local') return 'local';
  if (asset.uploadedAt === null) return 'waiting';
  return asset.isKeptOffline ? 'keptOffline' : 'uploaded';
}

export function StorageScreen(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const userData = useUserData((data) => data);
  const assets = [...userData.assets.values()];
  const keptAssets = assets.filter((asset) => asset.isKeptOffline).map(fromDeviceAsset);
  const usedBytes = sumFileSizes(assets);
  const { data: freeBytes } = useQuery({
    queryKey: ['freeBytes', usedBytes],
    queryFn: () => workspace.device.files.getFreeBytes(),
    networkMode: 'always',
    meta: { persist: false },
  });
  const cleanup = useMutation({
    mutationFn: () => freeUpSpace(workspace),
    onError: showErrorToast,
    onSuccess: ({ freedBytes, recoveredCount }) =>
      showToast(t('storage.freed', { size: formatBytes(freedBytes), count: recoveredCount })),
  });

  return (
    <Screen>
      <Header title={t('storage.title')} />
      <ScreenContent>
        <View>
          <Text variant="title">{formatBytes(usedBytes)}</Text>
          <Text color="onSurfaceVariant">
            {joinDetails(
              t('storage.used'),
              freeBytes !== undefined && t('storage.free', { size: formatBytes(freeBytes) }),
            )}
          </Text>
        </View>
        <UsageChart
          categories={CATEGORIES.map(({ name, color }) => ({
            color,
            label: t(`storage.categories.${name}`),
            bytes: sumFileSizes(assets.filter((asset) => getCategoryName(asset) === name)),
          }))}
        />
        <Button
          label={t('storage.freeUp')}
          disabled={selectRemovableCopies(userData).length === 0}
          loading={cleanup.isPending}
          onPress={() => cleanup.mutate()}
        />
        <Text variant="caption" color="onSurfaceVariant">
          {t('storage.freeUpHint')}
        </Text>
        {keptAssets.length > 0 && (
          <Section title={t('storage.categories.keptOffline')}>
            {keptAssets.map((asset) => (
              <AssetRow
                key={asset.id}
                asset={asset}
                subtitle={formatBytes(asset.sizeBytes)}
                trailing={
                  <IconButton
                    icon="close"
                    label={t('assets.stopKeepingOffline')}
                    onPress={() => setKeptOffline(workspace, asset, false)}
                  />
                }
              />
            ))}
          </Section>
        )}
      </ScreenContent>
    </Screen>
  );
}
