import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PermissionDeniedState, Sheet, useActionMenu } from '@/components';
import { useDevice } from '@/lib/device/DeviceContext';

import { GalleryPicker } from './GalleryPicker';
import { ImportSheet } from './ImportSheet';
import { pickDocuments, type PickedFile, pickWithSystemPicker, toPickedFiles } from './pickers';

/** The import flow: choose a source, pick files, then confirm the folder and the location. */
export function useImport(folderId?: string): { sheet: ReactNode; startImport(): void } {
  const { t } = useTranslation();
  const { gallery } = useDevice();
  const showMenu = useActionMenu();
  const [sheet, setSheet] = useState<ReactNode>(null);
  const closeSheet = (): void => setSheet(null);

  function reviewFiles(files: PickedFile[]): void {
    setSheet(
      files.length > 0 && <ImportSheet files={files} folderId={folderId} onClose={closeSheet} />,
    );
  }

  async function pickFromGallery(): Promise<void> {
    if (Platform.OS !== 'android') {
      reviewFiles(await pickWithSystemPicker());
    } else if (await gallery.requestAccess('read')) {
      setSheet(
        <GalleryPicker
          onPick={(items) => reviewFiles(toPickedFiles(gallery, items))}
          onClose={closeSheet}
        />,
      );
    } else {
      setSheet(
        <Sheet title={t('importing.title')} onClose={closeSheet}>
          <PermissionDeniedState
            icon="images-outline"
            title={t('importing.deniedTitle')}
            message={t('importing.deniedMessage')}
          />
        </Sheet>,
      );
    }
  }

  function startImport(): void {
    showMenu(t('importing.chooseSource'), [
      { label: t('importing.gallery'), icon: 'images-outline', onPress: pickFromGallery },
      {
        label: t('importing.documents'),
        icon: 'document-text-outline',
        onPress: () => pickDocuments().then(reviewFiles),
      },
    ]);
  }

  return { sheet, startImport };
}
