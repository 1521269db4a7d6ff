import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { Gallery, GalleryItem } from '@/lib/device/gallery';
import { AppError } from '@/lib/errors';
import type { NewAsset } from '@/lib/library/addAsset';
import { SUPPORTED_MIME_TYPES } from '@/lib/library/fileTypes';

import { readExifLocation, readExifTime } from './exif';

/** `location` and `capturedAt` are the file's own, as far as the phone can read them. */
export interface PickedFile extends Pick<NewAsset, 'fileName' | 'mime' | 'capturedAt'> {
  id: string;
  readOriginal(): Promise<Pick<NewAsset, 'uri' | 'location'>>;
}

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
    id: uri,
    fileName: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    mime: mimeType,
    capturedAt: readExifTime(exif),
    readOriginal: async () => ({ uri, location: readExifLocation(exif) }),
  }));
}

export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: SUPPORTED_MIME_TYPES, multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    id: uri,
    fileName: name,
    mime: mimeType,
    readOriginal: async () => ({ uri, location: null }),
  }));
}

export function toPickedFiles(gallery: Gallery, items: GalleryItem[]): PickedFile[] {
  return items.map(({ id, fileName, createdAt }) => ({
    id,
    fileName,
    capturedAt: createdAt ? new Date(createdAt) : undefined,
    readOriginal: () =>
      gallery
        .readOriginal(id)
        .catch((cause: unknown) => Promise.reject(new AppError('file_missing', { cause }))),
  }));
}
