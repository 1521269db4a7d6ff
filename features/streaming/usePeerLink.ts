import { useEffect, useMemo } from 'react';
import { createStore, useStore } from 'zustand';

import { useWorkspace } from '@/features/workspace';
import { IDLE_STATUS, type LinkStatus, PeerLink } from '@/lib/streaming/PeerLink';
import type { SignallingProtocol } from '@/lib/streaming/signalling';

import { useCallAudioMode } from './useCallAudioMode';

const IDLE_STORE = createStore(() => IDLE_STATUS);
const TRACK_KINDS = ['audio', 'video'] as const;

/** Keeps a link open while `streamId` is set and at least one kind of track is requested. */
export function usePeerLink(
  streamId: string | undefined,
  protocol: SignallingProtocol,
  { audio = false, video = false },
): LinkStatus & { link: PeerLink | null } {
  const workspace = useWorkspace();
  const link = useMemo(() => {
    const kinds = TRACK_KINDS.filter((kind) => ({ audio, video })[kind]);
    return streamId && kinds.length > 0 ? new PeerLink(workspace, streamId, protocol, kinds) : null;
  }, [workspace, streamId, protocol, audio, video]);

  useEffect(() => {
    link?.start();
    return () => link?.stop();
  }, [link]);

  const status = useStore(link?.store ?? IDLE_STORE);
  useCallAudioMode(audio && status.isConnected);
  return { ...status, link };
}
