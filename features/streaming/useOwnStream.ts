import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { showErrorToast, showToast } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { createStream, stopStream, type StreamCreate, type StreamRead } from '@/lib/api';

import { useStream } from './streamQueries';

interface OwnStream {
  /** Undefined before the stream exists and after it ends, whoever ends it. */
  stream: StreamRead | undefined;
  isStarting: boolean;
  /** Replaces the current stream, if there is one. */
  startStream(fields: Omit<StreamCreate, 'id'>): void;
  stopStream(): void;
}

/** The server's record of the stream that this phone publishes. Unmounting stops it. */
export function useOwnStream(onStartOrStop?: () => void): OwnStream {
  const { client } = useWorkspace();
  const [created, setCreated] = useState<StreamRead>();
  const creation = useMutation({
    mutationFn: (fields: Omit<StreamCreate, 'id'>) =>
      createStream({ client, body: { id: randomUUID(), ...fields } }),
    onSuccess({ data }) {
      setCreated(data);
      onStartOrStop?.();
    },
    onError: showErrorToast,
  });
  const stream = useStream(created?.id).data ?? created;
  const hasEnded = !!stream?.endedAt;

  useEffect(() => {
    if (!created) return;
    // If the request is lost, the server ends the stream when its media stops.
    return () => void Promise.allSettled([stopStream({ client, path: { stream_id: created.id } })]);
  }, [client, created]);

  useEffect(() => {
    if (hasEnded) showToast(t('streaming.ownStreamEnded'));
  }, [hasEnded]);

  return {
    stream: hasEnded ? undefined : stream,
    isStarting: creation.isPending,
    startStream: creation.mutate,
    stopStream() {
      setCreated(undefined);
      onStartOrStop?.();
    },
  };
}
