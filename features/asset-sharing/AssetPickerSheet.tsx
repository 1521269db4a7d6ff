import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components';
import { SheetAssetGrid, useAssetList } from '@/features/assets';
import { StorageTabs } from '@/features/folders';
import type { LibraryAsset, Storage } from '@/lib/library/types';

interface AssetPickerSheetProps {
  title: string;
  onPick(asset: LibraryAsset): void;
  onClose(): void;
}

export function AssetPickerSheet({ title, onPick, onClose }: AssetPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [storage, setStorage] = useState<Storage>('server');
  const list = useAssetList(storage);
  return (
    <Sheet title={title} onClose={onClose}>
      <StorageTabs value={storage} onChange={setStorage} />
      <SheetAssetGrid
        key={storage}
        list={list}
        emptyTitle={t('assetSharing.empty')}
        onPress={onPick}
      />
    </Sheet>
  );
}
