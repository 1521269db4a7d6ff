import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWorkspace } from '@/features/workspace';
import type { LibraryAsset } from '@/lib/library/types';

export function AssetPlayer({ asset }: { asset: LibraryAsset }): ReactNode {
  const workspace = useWorkspace();
  const source = asset.deviceCopy
    ? workspace.deviceFiles.getOriginalUri(asset.deviceCopy)
    : {
        uri: `${workspace.baseUrl}/assets/${asset.id}/file`,
        headers: workspace.buildHeaders(workspace.auth.peekAccessToken() ?? ''),
      };
  const player = useVideoPlayer(source, (created) => created.play());
  return <VideoView player={player} style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
