import dayjs from 'dayjs';

import { palette } from '@/constants/theme';
import { endSession, getAsset } from '@/lib/api/generated';

import { postMessage } from '../chatApi';
import type { ApiMember } from '../identity/signIn';
import { drawShapes, scheduleSession, shareAsset, startNewSession } from '../sessionApi';
import type { LibraryIds } from './library';
import type { Team } from './team';

const PHOTO_WIDTH = 800;

/** Shares a photo and places it on the canvas, with a ring, an arrow and `note`. */
async function annotatePhoto(
  member: ApiMember,
  sessionId: string,
  assetId: string,
  note: string,
): Promise<void> {
  const { data: asset } = await getAsset({ client: member.client, path: { asset_id: assetId } });
  const height = (PHOTO_WIDTH * (asset.height ?? 1)) / (asset.width ?? 1);
  const centreY = height * 0.66;
  const ring = Array.from({ length: 44 }, (_, index): [number, number] => [
    240 + Math.cos(index / 6) * (80 + index / 2),
    centreY + Math.sin(index / 6) * (70 + index / 3),
  ]);
  await shareAsset(member, sessionId, assetId);
  await drawShapes(member, sessionId, [
    { kind: 'image', assetId, position: [0, 0], width: PHOTO_WIDTH, height },
    { kind: 'pen', color: palette.yellow, size: 12, points: ring },
    {
      kind: 'arrow',
      color: palette.white,
      size: 9,
      start: [470, centreY - 230],
      end: [330, centreY - 90],
    },
    { kind: 'text', color: palette.white, size: 40, position: [380, centreY - 295], text: note },
  ]);
}

export async function loadSessions(
  { host, host2, field, field2, analyst }: Team,
  library: LibraryIds,
): Promise<void> {
  const getAssetId = (title: string): string => library.get(title) ?? '';
  const today = dayjs().startOf('day');

  const past = await startNewSession(host2, 'Storm damage debrief');
  await annotatePhoto(analyst, past.id, getAssetId('Track washout'), 'Culvert blocked');
  await postMessage(host2, past.channelId, 'Thanks all. The contractor is booked for Tuesday.');
  await endSession({ client: host2.client, path: { session_id: past.id } });

  const live = await startNewSession(host, 'River crossing inspection');
  await shareAsset(host, live.id, getAssetId('Inspection report'));
  await shareAsset(field2, live.id, getAssetId('Haul route'));
  await shareAsset(field, live.id, getAssetId('Deck joints'));
  await annotatePhoto(analyst, live.id, getAssetId('North pier'), 'Check this bearing');
  await postMessage(host, live.channelId, 'We start at the north pier and work south.');
  await postMessage(analyst, live.channelId, 'I have marked the bearing on the canvas.');

  await scheduleSession(
    host2,
    'Turbine 4 repair review',
    dayjs().add(4, 'hour').startOf('hour').toDate(),
  );
  await scheduleSession(
    host,
    'Weekly site briefing',
    today.add(2, 'day').hour(8).minute(30).toDate(),
  );
  await scheduleSession(host2, 'Line 12 vegetation survey', today.add(4, 'day').hour(10).toDate());
}
