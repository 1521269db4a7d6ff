import { randomUUID } from 'node:crypto';

import {
  type ChannelType,
  createChannel,
  createMessage,
  createPing,
  type MessageRead,
  updateMe,
} from '@/lib/api/generated';
import type { Coordinates } from '@/lib/device/location';

import type { ApiMember } from './identity/signIn';

/** Creates a channel and returns its id. */
export async function addChannel(
  { client }: ApiMember,
  type: ChannelType,
  name: string,
  members: ApiMember[] = [],
): Promise<string> {
  const memberIds = members.map(({ userId }) => userId);
  const { data } = await createChannel({
    client,
    body: { id: randomUUID(), type, name, memberIds },
  });
  return data.id;
}

export async function postMessage(
  { client }: ApiMember,
  channelId: string,
  body: string,
  assetId?: string,
): Promise<MessageRead> {
  const path = { channel_id: channelId };
  return (await createMessage({ client, path, body: { id: randomUUID(), body, assetId } })).data;
}

/** Turns the member's location sharing on and sends one ping. */
export async function sharePosition({ client }: ApiMember, location: Coordinates): Promise<void> {
  await updateMe({ client, body: { shareLocation: true } });
  await createPing({ client, body: { ...location, accuracyM: 6, at: new Date().toISOString() } });
}
