import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';

import { showToast } from './Toast';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast(t('common.copied'));
}
