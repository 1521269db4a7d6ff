import type { Gallery } from '@/lib/device/gallery';
import type { Sharing } from '@/lib/device/sharing';

import { readTemporaryFileName } from './files';

async function downloadFile(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: readTemporaryFileName(uri),
  }).click();
}

export const browserSharing: Sharing = { shareFile: downloadFile, openFile: downloadFile };

/** A browser has no media library: saving downloads, and importing uses the file chooser. */
export const browserGallery: Gallery = {
  requestAccess: async () => true,
  listItems: async () => [],
  readOriginal: async (uri) => ({ uri, location: null }),
  saveFile: downloadFile,
};
