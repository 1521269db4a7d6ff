import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createClip, getAsset } from '@/lib/api/generated';

import type { ApiMember } from '../identity/signIn';
import { uploadAsset, waitUntilProcessed } from '../libraryApi';
import type { LibraryIds } from './library';
import { getIllustrationPath } from './media';
import type { Team } from './team';

const ANNOTATIONS = `
  <g fill="none" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round">
    <path stroke="#FF5A5A" d="M56 15C32 13 29 50 54 51C80 51 79 15 51 17"/>
    <path stroke="#FFE45C" d="M20 72Q23 58 36 50M28 50H36L34 58"/>
  </g>`;

async function addAnnotatedVersion(member: ApiMember, originalId: string): Promise<string> {
  const { data } = await getAsset({ client: member.client, path: { asset_id: originalId } });
  const { width, height, folderId, title } = data;
  const overlay = `<svg width="${width}" height="${height}" viewBox="0 0 100 100">${ANNOTATIONS}</svg>`;
  const buffer = await sharp(getIllustrationPath('turbines-2'))
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg({ quality: 92 })
    .toBuffer();
  const file = { name: 'turbines-2-edited.jpg', mimeType: 'image/jpeg', buffer };
  return uploadAsset(member, file, { folderId, title, versionOf: originalId });
}

async function addClip({ client }: ApiMember, sourceId: string): Promise<string> {
  const body = { id: randomUUID(), title: 'Convoy at the bridge', inFrame: 90, outFrame: 150 };
  await createClip({ client, path: { asset_id: sourceId }, body });
  return body.id;
}

export async function loadEdits({ field, analyst }: Team, library: LibraryIds): Promise<void> {
  const assetIds = await Promise.all([
    addAnnotatedVersion(field, library.get('Leading edge') ?? ''),
    addClip(analyst, library.get('Haul route') ?? ''),
  ]);
  await Promise.all(assetIds.map((assetId) => waitUntilProcessed(field, assetId)));
}
