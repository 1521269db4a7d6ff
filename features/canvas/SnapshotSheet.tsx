import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showErrorToast, showToast } from '@/components';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { darkColors, radius } from '@/constants/theme';
import { FolderPickerSheet, useFolderTree } from '@/features/folders';
import { useWorkspace } from '@/features/workspace';
import { addAsset } from '@/lib/library/addAsset';
import type { LibraryFolder } from '@/lib/library/types';

const FILE_NAME = 'canvas.jpg';

interface SnapshotSheetProps {
  jpegBase64: string;
  sessionTitle: string;
  onClose(): void;
}

/** Saves a picture of the canvas to the folder that the member picks. */
export function SnapshotSheet({
  jpegBase64,
  sessionTitle,
  onClose,
}: SnapshotSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { tree } = useFolderTree();

  async function saveSnapshot(folder: LibraryFolder): Promise<void> {
    onClose();
    const bytes = Uint8Array.from(atob(jpegBase64), (character) => character.charCodeAt(0));
    await addAsset(
      workspace,
      {
        uri: await workspace.device.files.writeTemporaryFile(FILE_NAME, bytes),
        fileName: FILE_NAME,
        title: [...t('canvas.snapshotTitle', { title: sessionTitle })]
          .slice(0, MAX_TITLE_LENGTH)
          .join(''),
        isCaptureTimeEstimated: false,
        location: null,
        locationSource: 'device',
      },
      tree.toDestination(folder),
    );
    showToast(t('canvas.saved', { name: folder.name }));
  }

  return (
    <FolderPickerSheet
      title={t('canvas.save')}
      canSwitchStorage
      onPick={(folder) => saveSnapshot(folder).catch(showErrorToast)}
      onClose={onClose}
    >
      <Image
        source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
        accessibilityLabel={t('canvas.label')}
        contentFit="contain"
        cachePolicy="none"
        style={styles.preview}
      />
    </FolderPickerSheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 140, borderRadius: radius.lg, backgroundColor: darkColors.surface },
});
