import { type Client, closePeerConnection, openPeerConnection } from '@/lib/api';

/** WHIP publishes a stream and WHEP watches it. */
export type SignallingProtocol = 'whip' | 'whep';

export interface Answer {
  sdp: string;
  /** Frees the server's side at once. If the request is lost, the server times out instead. */
  closeRemote(): void;
}

export async function sendOffer(
  client: Client,
  streamId: string,
  protocol: SignallingProtocol,
  offer: string,
): Promise<Answer> {
  const path = { stream_id: streamId, protocol };
  const { data, headers } = await openPeerConnection({
    client,
    path,
    body: offer,
    responseType: 'text',
  });
  const secret = String(headers.location).split('/').at(-1) ?? '';
  return {
    sdp: data,
    closeRemote: () =>
      void Promise.allSettled([closePeerConnection({ client, path: { ...path, secret } })]),
  };
}
