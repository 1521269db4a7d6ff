import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference, useWorkspace } from '@/features/workspace';
import { createFolder, type NewFolder } from '@/lib/library/folderCommands';
import type { Destination } from '@/lib/library/types';

import { FolderPickerSheet } from './FolderPickerSheet';
import { useFolderTree } from './FolderTreeProvider';

export interface DestinationOptions {
  /** When false, the last folder used is neither proposed nor updated. The default is true. */
  usesLastFolder?: boolean;
}

interface DestinationChoice {
  folder: NewFolder;
  /** The open folder picker, which the caller renders. */
  sheet: ReactNode;
  chooseFolder(): void;
  /** Creates the default bin if that is the choice, and remembers the choice for next time. */
  resolveDestination(): Promise<Destination>;
}

/** Where new assets go: the open folder, else the last one used, else the private default bin. */
export function useDestination(
  openFolderId?: string,
  { usesLastFolder = true }: DestinationOptions = {},
): DestinationChoice {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { tree } = useFolderTree();
  const storage = usePreference('storage');
  const lastFolderIds = usePreference('lastFolderIds');
  const [selectedId, setSelectedId] = useState(openFolderId);
  const [isChoosing, setIsChoosing] = useState(false);

  const defaultBin: NewFolder = {
    storage,
    parentId: null,
    name: t('folders.defaultBin'),
    visibility: 'private',
  };
  const lastFolder = tree.findFolder(lastFolderIds[storage]);
  const folder =
    tree.findFolder(selectedId) ??
    (usesLastFolder && lastFolder?.storage === storage ? lastFolder : undefined) ??
    tree
      .listBins(storage)
      .find(
        (bin) =>
          bin.name === defaultBin.name &&
          bin.visibility === 'private' &&
          bin.ownerId === workspace.userId,
      );

  async function resolveDestination(): Promise<Destination> {
    const destination = folder
      ? tree.toDestination(folder)
      : { storage, folderId: await createFolder(workspace, defaultBin), ancestorIds: [] };
    if (usesLastFolder) {
      workspace.preferences.setState({
        lastFolderIds: { ...lastFolderIds, [destination.storage]: destination.folderId },
      });
    }
    return destination;
  }

  return {
    folder: folder ?? defaultBin,
    resolveDestination,
    chooseFolder: () => setIsChoosing(true),
    sheet: isChoosing && (
      <FolderPickerSheet
        title={t('folders.saveTo')}
        initialStorage={folder?.storage ?? storage}
        canSwitchStorage
        onClose={() => setIsChoosing(false)}
        onPick={({ id }) => {
          setSelectedId(id);
          setIsChoosing(false);
        }}
      />
    ),
  };
}
