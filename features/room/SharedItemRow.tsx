import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, useActionMenu } from '@/components';
import { spacing } from '@/constants/theme';
import { AssetRow, openAsset } from '@/features/assets';
import { formatRelativeTime } from '@/features/sessions';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import { type AssetRead, deleteSharedItem, type SharedItemRead } from '@/lib/api';
import { joinDetails } from '@/lib/format';
import { fromRemoteAsset } from '@/lib/library/assetFields';
import { useNow } from '@/lib/useNow';

interface SharedItemRowProps {
  item: SharedItemRead;
  /** Absent when the canvas is read-only. */
  onOpenOnCanvas?(asset: AssetRead): void;
}

export function SharedItemRow({ item, onOpenOnCanvas }: SharedItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { client, userId } = useWorkspace();
  const showMenu = useActionMenu();
  const now = useNow(30_000);
  const canRemove = useHasPermission('sessions.host') || item.sharedBy === userId;
  const { asset } = item;

  function showItemMenu(): void {
    showMenu(asset.title, [
      { label: t('sessions.open'), icon: 'open-outline', onPress: () => openAsset(asset) },
      canRemove && {
        label: t('room.removeItem'),
        icon: 'remove-circle-outline',
        destructive: true,
        onPress: () =>
          deleteSharedItem({ client, path: { session_id: item.sessionId, asset_id: asset.id } }),
      },
    ]);
  }

  return (
    <Card style={styles.card}>
      <AssetRow
        asset={fromRemoteAsset(asset)}
        subtitle={joinDetails(item.sharedByName, formatRelativeTime(item.sharedAt, now))}
        trailing={null}
        style={styles.row}
        onPress={() => openAsset(asset)}
        onLongPress={showItemMenu}
      />
      {onOpenOnCanvas && asset.kind === 'photo' && asset.hasPreview && (
        <IconButton
          icon="brush-outline"
          tone="tonal"
          label={t('room.openOnCanvas', { title: asset.title })}
          onPress={() => onOpenOnCanvas(asset)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
  },
  row: { flex: 1 },
});
