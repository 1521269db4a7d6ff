import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { AppError } from '@/lib/errors';

import type { Sharing } from '../sharing';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const nativeSharing: Sharing = {
  shareFile: (uri, mime) => shareAsync(uri, { mimeType: mime }),

  async openFile(uri, mime) {
    // The iOS share sheet lists the apps that open the file.
    if (Platform.OS === 'ios') return shareAsync(uri);
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: new File(uri).contentUri,
        type: mime,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch (cause) {
      throw new AppError('no_viewer_installed', { cause });
    }
  },
};
