import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { Gallery, GalleryItem } from '@/lib/device/gallery';
import type { NewAsset } from '@/lib/library/addAsset';
import { SUPPORTED_MIME_TYPES } from '@/lib/library/fileTypes';

import { readExifLocation, readExifTime } from './exif';

/** `location` and `capturedAt` are the file's own, as far as the phone can read them. */
export type PickedFile = Pick<NewAsset, 'uri' | 'fileName' | 'mime' | 'capturedAt' | 'location'>;

export async function pickWithSystemPicker(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    exif: true,
    // These keep the original bytes, including those stored only in iCloud.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType, exif }) => ({
    uri,
    fileName: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    mime: mimeType,
    capturedAt: readExifTime(exif),
    location: readExifLocation(exif),
  }));
}

export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: SUPPORTED_MIME_TYPES, multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    fileName: name,
    mime: mimeType,
    location: null,
  }));
}

export function readGalleryItems(gallery: Gallery, items: GalleryItem[]): Promise<PickedFile[]> {
  return Promise.all(
    items.map(async ({ id, fileName, createdAt }) => ({
      ...(await gallery.readOriginal(id)),
      fileName,
      capturedAt: createdAt ? new Date(createdAt) : undefined,
    })),
  );
}
