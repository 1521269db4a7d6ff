import { randomUUID } from 'node:crypto';

import {
  type CanvasElementCreate,
  createCanvasElement,
  createCanvasToken,
  createSession,
  createSharedItem,
  type SessionRead,
  startSession,
} from '@/lib/api/generated';

import type { ApiMember } from './identity/signIn';

export async function scheduleSession(
  { client }: ApiMember,
  title: string,
  startsAt = new Date(),
): Promise<SessionRead> {
  const body = { id: randomUUID(), title, startsAt: startsAt.toISOString() };
  return (await createSession({ client, body })).data;
}

export async function startNewSession(host: ApiMember, title: string): Promise<SessionRead> {
  const { id } = await scheduleSession(host, title);
  return (await startSession({ client: host.client, path: { session_id: id } })).data;
}

export async function shareAsset(
  { client }: ApiMember,
  sessionId: string,
  assetId: string,
): Promise<void> {
  await createSharedItem({ client, path: { session_id: sessionId }, body: { assetId } });
}

export async function drawShapes(
  { client }: ApiMember,
  sessionId: string,
  shapes: CanvasElementCreate['shape'][],
): Promise<void> {
  const { data } = await createCanvasToken({ client, path: { session_id: sessionId } });
  const headers = { Authorization: `Bearer ${data.token}` };
  for (const shape of shapes) {
    await createCanvasElement({ client, headers, body: { id: randomUUID(), shape } });
  }
}
