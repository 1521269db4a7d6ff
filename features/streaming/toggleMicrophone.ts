import { t } from 'i18next';

import { showSettingsToast, showToast } from '@/components';
import { requestDevicePermission } from '@/lib/device/useDevicePermission';

import type { Publisher } from './usePublisher';

/** Resolves with true when the microphone may be used, and otherwise points to the settings. */
export async function requestMicrophone(): Promise<boolean> {
  const isGranted = await requestDevicePermission('microphone');
  if (!isGranted) showSettingsToast(t('streaming.microphoneDenied'));
  return isGranted;
}

export async function toggleMicrophone({
  stream,
  isMuted,
  changeSettings,
}: Publisher): Promise<void> {
  if (isMuted && !(await requestMicrophone())) return;
  if (stream?.hasAudio === false) showToast(t('streaming.restartForSound'));
  else changeSettings({ isMuted: !isMuted });
}
