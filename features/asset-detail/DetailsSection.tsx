import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { copyText, IconButton, Section, Text } from '@/components';
import { spacing } from '@/constants/theme';
import { formatFolderPath, useFolderTree } from '@/features/folders';
import { formatDateTime, formatDuration, joinDetails } from '@/lib/format';
import type { LibraryAsset } from '@/lib/library/types';

export function DetailsSection({ asset }: { asset: LibraryAsset }): ReactNode {
  const { t } = useTranslation();
  const { tree } = useFolderTree();
  const { remote, durationMs } = asset;
  return (
    <Section title={t('assets.details')}>
      <Detail label={t('assets.fields.folder')} value={formatFolderPath(tree, asset.folderId)} />
      <Detail label={t('assets.fields.fileName')} value={asset.fileName} />
      {durationMs !== null && (
        <Detail label={t('assets.fields.duration')} value={formatDuration(durationMs)} />
      )}
      {!!remote?.fps && (
        <Detail
          label={t('assets.fields.frameRate')}
          value={t('assets.framesPerSecond', { value: Number(remote.fps.toFixed(2)) })}
        />
      )}
      {remote && (
        <Detail
          label={t('assets.fields.uploadedBy')}
          value={joinDetails(remote.ownerName, formatDateTime(remote.createdAt))}
        />
      )}
      {!!remote?.sha256 && (
        <Detail label={t('assets.fields.sha256')} value={remote.sha256} isCopyable />
      )}
    </Section>
  );
}

function Detail({
  label,
  value,
  isCopyable,
}: {
  label: string;
  value: string;
  isCopyable?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.detail}>
      <View style={styles.texts}>
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </View>
      {isCopyable && (
        <IconButton
          icon="copy-outline"
          label={t('assets.copyField', { label })}
          onPress={() => copyText(value)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  texts: { flex: 1 },
});
