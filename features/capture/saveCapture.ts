import dayjs from 'dayjs';
import { t } from 'i18next';

import { type Position, subscribeToPosition } from '@/lib/device/location';
import { addAsset } from '@/lib/library/addAsset';
import { updateAsset } from '@/lib/library/assetCommands';
import { fromDeviceAsset } from '@/lib/library/assetFields';
import type { Destination } from '@/lib/library/types';
import type { Workspace } from '@/lib/workspace/Workspace';

export const LATE_POSITION_WINDOW_MS = 15_000;

export interface Capture {
  kind: 'photo' | 'video';
  uri: string;
  extension: string;
  capturedAt: Date;
  position: Position | null;
}

export function saveCapture(
  workspace: Workspace,
  { kind, uri, extension, capturedAt, position }: Capture,
  destination: Destination,
): Promise<string> {
  const time = dayjs(capturedAt);
  return addAsset(
    workspace,
    {
      uri,
      fileName: `${kind}-${time.format('YYYYMMDD-HHmmss')}.${extension}`,
      title: `${t(`assets.kinds.${kind}`)} ${time.format('HH:mm:ss')}`,
      capturedAt,
      isCaptureTimeEstimated: false,
      location: position,
      locationSource: 'device',
    },
    destination,
  );
}

/** Stamps the asset with the first position that arrives shortly after the shutter. */
export function attachLatePosition(workspace: Workspace, assetId: string): void {
  const unsubscribe = subscribeToPosition(workspace.device.location, ({ lat, lng }) => {
    unsubscribe();
    const asset = workspace.userData.getData().assets.get(assetId);
    if (asset?.locationSource !== 'device') return;
    void updateAsset(workspace, fromDeviceAsset(asset), { lat, lng, locationSource: 'device' });
  });
  setTimeout(unsubscribe, LATE_POSITION_WINDOW_MS);
}
