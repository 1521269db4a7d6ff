import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkspace } from '@/features/workspace';
import { getFrameTimestamps } from '@/lib/api';
import { AppError } from '@/lib/errors';
import { isOnlyCopy } from '@/lib/library/assetFields';
import type { DeviceAsset, LibraryAsset } from '@/lib/library/types';
import type { Workspace } from '@/lib/workspace/Workspace';

import { Timeline } from './Timeline';

async function readDeviceTimeline(
  { device, deviceFiles }: Workspace,
  asset: DeviceAsset,
): Promise<Timeline> {
  const timing = await device.video
    .readTiming(deviceFiles.getOriginalUri(asset))
    .catch((cause: unknown) => Promise.reject(new AppError('video_unreadable', { cause })));
  const timeline = Timeline.fromConstantRate(timing);
  return asset.clip ? timeline.sliceRange(asset.clip) : timeline;
}

/** Only the server knows the real timestamps of a variable-rate video. */
async function loadTimeline(workspace: Workspace, asset: LibraryAsset): Promise<Timeline> {
  const { client, connectivity } = workspace;
  if (asset.deviceCopy && (isOnlyCopy(asset) || !connectivity.store.getState().isOnline)) {
    return readDeviceTimeline(workspace, asset.deviceCopy);
  }
  const { data } = await getFrameTimestamps({ client, path: { asset_id: asset.id } });
  return new Timeline([...data.timestamps, data.endSeconds], data.fps);
}

export function useTimeline(asset: LibraryAsset): UseQueryResult<Timeline> {
  const workspace = useWorkspace();
  return useQuery({
    // A local clip has the times of its source until the server has cut it.
    queryKey: ['timeline', asset.id, asset.deviceCopy?.clip],
    queryFn: () => loadTimeline(workspace, asset),
    // The marks are frame numbers, so the timeline must not change under them.
    enabled: ({ state }) => !state.data,
    networkMode: asset.deviceCopy ? 'always' : 'online',
    gcTime: 0,
    meta: { persist: false },
  });
}
