import { type ReactNode, useState } from 'react';

import { goBack, showErrorToast } from '@/components';
import { CaptureView } from '@/features/capture';
import { useWorkspace } from '@/features/workspace';
import { queueMessage } from '@/lib/chat/messageCommands';

import { useRouteChannelId } from '../navigation';
import { SendCaptureSheet } from './SendCaptureSheet';

/** The camera of a channel. A capture is in the library before the member decides to send it. */
export function ChannelCaptureScreen(): ReactNode {
  const workspace = useWorkspace();
  const channelId = useRouteChannelId();
  const [capturedAssetId, setCapturedAssetId] = useState<string | null>(null);

  function sendAsset(assetId: string): void {
    setCapturedAssetId(null);
    queueMessage(workspace, channelId, { body: '', assetId }).then(goBack, showErrorToast);
  }

  return (
    <>
      {/* The last folder may be shared, which would reveal a capture that is never sent. */}
      <CaptureView usesLastFolder={false} onOpenCapture={setCapturedAssetId} />
      {capturedAssetId !== null && (
        <SendCaptureSheet
          assetId={capturedAssetId}
          onSend={sendAsset}
          onClose={() => setCapturedAssetId(null)}
        />
      )}
    </>
  );
}
