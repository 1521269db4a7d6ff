import { advanceReadPosition, type ChannelType } from '@/lib/api/generated';

import { addChannel, postMessage, sharePosition } from '../chatApi';
import type { LibraryIds } from './library';
import type { Team } from './team';

type Sender = keyof Team;

interface DemoChannel {
  type: ChannelType;
  name?: string;
  creator: Sender;
  members?: Sender[];
  messages: [sender: Sender, body: string, assetTitle?: string][];
}

export const DEMO_POSITIONS = {
  field2: { lat: 55.6915, lng: -4.2475 },
  host2: { lat: 55.6655, lng: -4.2655 },
};

const DEMO_CHANNELS: DemoChannel[] = [
  {
    type: 'broadcast',
    name: 'Site announcements',
    creator: 'host',
    messages: [
      ['admin', 'The new permit-to-work forms apply from Monday: https://example.com/permits'],
      ['host', 'Gusts of 45 knots are forecast on the ridge from 15:00. No climbing after 14:00.'],
    ],
  },
  {
    type: 'group',
    name: 'River crossing survey',
    creator: 'host2',
    members: ['field', 'field2', 'analyst', 'admin'],
    messages: [
      ['host2', 'Low water is at 11:20, so start with the piers.'],
      ['field2', 'Scour at the base looks the same as in autumn.', 'North pier'],
      ['field', 'I can bring the spare waders over after lunch.'],
    ],
  },
  {
    type: 'group',
    name: 'Ridge crew',
    creator: 'host',
    members: ['field', 'field2', 'analyst', 'host2', 'admin'],
    messages: [
      ['field', 'At turbine 4 now. There is a crack on the leading edge.'],
      ['field', '', 'Turbine 4 blade'],
      ['host', 'Seen it. Can you go live so we can all look?'],
      ['analyst', 'I will pull last month’s clip to compare.'],
    ],
  },
  {
    type: 'direct',
    creator: 'analyst',
    members: ['field'],
    messages: [
      ['analyst', 'Could you add a scale to the next close-up?'],
      ['field', 'Will do. I have the tape with me.'],
    ],
  },
  {
    type: 'direct',
    creator: 'field2',
    members: ['field'],
    messages: [
      ['field2', 'The gate code for the haul road has changed. Call me when you get there.'],
    ],
  },
  {
    type: 'direct',
    creator: 'admin',
    members: ['host'],
    messages: [['admin', 'The crane is confirmed for the 20th.']],
  },
];

async function loadChannel(
  team: Team,
  libraryIds: LibraryIds,
  channel: DemoChannel,
): Promise<void> {
  const { type, name = '', creator, members = [], messages } = channel;
  const invitees = members.map((login) => team[login]);
  const channelId = await addChannel(team[creator], type, name, invitees);
  for (const [login, body, assetTitle] of messages) {
    const sender = team[login];
    const assetId = assetTitle && libraryIds.get(assetTitle);
    const { sequence } = await postMessage(sender, channelId, body, assetId);
    const path = { channel_id: channelId };
    await advanceReadPosition({ client: sender.client, path, body: { sequence } });
  }
}

export async function loadChat(team: Team, libraryIds: LibraryIds): Promise<void> {
  for (const channel of DEMO_CHANNELS) await loadChannel(team, libraryIds, channel);
  await sharePosition(team.field2, DEMO_POSITIONS.field2);
  await sharePosition(team.host2, DEMO_POSITIONS.host2);
}
