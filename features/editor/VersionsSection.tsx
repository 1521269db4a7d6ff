import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Section } from '@/components';
import { spacing } from '@/constants/theme';
import { AssetRow } from '@/features/assets';
import { formatDateTime, joinDetails } from '@/lib/format';
import type { LibraryAsset } from '@/lib/library/types';

import { useAssetVersions } from './useAssetVersions';

function formatVersionName({ versionOf, versionNumber }: LibraryAsset): string {
  if (versionNumber > 1) return t('editor.versions.numbered', { number: versionNumber });
  // A member's first edit of a colleague's photo starts a stack of its own.
  return t(versionOf ? 'editor.versions.editedCopy' : 'editor.versions.original');
}

export function VersionBadge({ asset }: { asset: LibraryAsset }): ReactNode {
  const versions = useAssetVersions(asset);
  if (versions.length === 1 && !asset.versionOf) return null;
  return <Badge tone="tonal" icon="layers" label={formatVersionName(asset)} style={styles.badge} />;
}

export function VersionsSection({ asset }: { asset: LibraryAsset }): ReactNode {
  const versions = useAssetVersions(asset);
  if (versions.length === 1) return null;
  return (
    <Section title={t('editor.versions.title')}>
      {[...versions].reverse().map((version) => (
        <VersionRow key={version.id} version={version} isShown={version.id === asset.id} />
      ))}
    </Section>
  );
}

function VersionRow({ version, isShown }: { version: LibraryAsset; isShown: boolean }): ReactNode {
  const { remote } = version;
  return (
    <AssetRow
      asset={{ ...version, title: formatVersionName(version) }}
      subtitle={
        remote
          ? joinDetails(remote.ownerName, formatDateTime(remote.createdAt))
          : t('editor.versions.onThisPhone')
      }
      trailing={isShown ? <Badge tone="tonal" label={t('editor.versions.shown')} /> : undefined}
      onPress={isShown ? undefined : () => router.setParams({ assetId: version.id })}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
