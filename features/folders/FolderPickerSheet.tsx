import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components';
import type { LibraryFolder, Storage } from '@/lib/library/types';

import { FolderTreeList } from './FolderTreeList';
import { useFolderTree } from './FolderTreeProvider';
import { NewFolderSheet } from './NewFolderSheet';
import { StorageTabs } from './StorageTabs';

interface FolderPickerSheetProps {
  title: string;
  initialStorage?: Storage;
  canSwitchStorage?: boolean;
  isDisabled?(folder: LibraryFolder): boolean;
  onPick(folder: LibraryFolder): void;
  onClose(): void;
}

/** `children` are further choices, shown above the folders. */
export function FolderPickerSheet({
  title,
  initialStorage = 'server',
  canSwitchStorage,
  isDisabled,
  onPick,
  onClose,
  children,
}: PropsWithChildren<FolderPickerSheetProps>): ReactNode {
  const { t } = useTranslation();
  const { tree } = useFolderTree();
  const [storage, setStorage] = useState(initialStorage);
  const [isCreatingBin, setIsCreatingBin] = useState(false);

  if (isCreatingBin) {
    return <NewFolderSheet storage={storage} onClose={() => setIsCreatingBin(false)} />;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {canSwitchStorage && <StorageTabs value={storage} onChange={setStorage} />}
      {children}
      <FolderTreeList folders={tree.listBins(storage)} isDisabled={isDisabled} onPress={onPick} />
      <Button
        tone="neutral"
        icon="add"
        label={t('folders.newBin')}
        onPress={() => setIsCreatingBin(true)}
      />
    </Sheet>
  );
}
