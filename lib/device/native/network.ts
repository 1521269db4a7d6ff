import { UploadType } from 'expo-file-system';

import type { Network } from '../network';
import { createTemporaryFile } from './files';
import { watchNetworkState } from './networkState';

export const nativeNetwork: Network = {
  watchState: watchNetworkState,
  openSocket: (url) => new WebSocket(url),

  // A native upload avoids base64 encoding, and iOS finishes it while the app is suspended.
  async postForm({ url, headers, fields, file, signal }) {
    const temporaryFile = createTemporaryFile('chunk');
    try {
      temporaryFile.write(file.bytes);
      return await temporaryFile.upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: file.fieldName,
        mimeType: 'application/octet-stream',
        parameters: fields,
        headers,
        signal,
      });
    } finally {
      temporaryFile.parentDirectory.delete();
    }
  },
};
