import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, RenameSheet, useActionMenu } from '@/components';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { useWorkspace } from '@/features/workspace';
import { updateAsset } from '@/lib/library/assetCommands';
import type { LibraryAsset } from '@/lib/library/types';

import { listFileActions } from './fileActions';

export function AssetMenuButton({
  asset,
  canManage,
  tone,
}: {
  asset: LibraryAsset;
  canManage: boolean;
  tone: 'neutral' | 'overlay';
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showMenu = useActionMenu();
  const [isRenaming, setIsRenaming] = useState(false);

  function openMenu(): void {
    showMenu(asset.title, [
      canManage && {
        label: t('common.rename'),
        icon: 'pencil-outline',
        onPress: () => setIsRenaming(true),
      },
      ...listFileActions(workspace, asset),
    ]);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone={tone}
        label={t('common.more')}
        onPress={openMenu}
      />
      {isRenaming && (
        <RenameSheet
          title={t('common.rename')}
          name={asset.title}
          maxLength={MAX_TITLE_LENGTH}
          onSave={(title) => updateAsset(workspace, asset, { title })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
