import type { FileStore } from '@/lib/device/files';
import { listFilePaths } from '@/lib/library/DeviceFiles';
import type { DeviceAsset } from '@/lib/library/types';
import type { Database, Statement } from '@/lib/storage/Database';
import { selectUnsentItems } from '@/lib/sync/entries';
import type { OutboxEntry } from '@/lib/sync/types';

import { deleteServerPreferences } from './preferences';

async function readServerRows<Row>(
  database: Database,
  table: string,
  serverId: string,
): Promise<Row[]> {
  const rows = await database.readRows<{ data: string }>(
    `SELECT data FROM ${table} WHERE scope LIKE ?`,
    `${serverId}/%`,
  );
  return rows.map((row) => JSON.parse(row.data));
}

/** Counts the assets and changes, of any account on the server, that exist only on this phone. */
export async function countDeviceOnlyItems(database: Database, serverId: string): Promise<number> {
  const assets = await readServerRows<DeviceAsset>(database, 'assets', serverId);
  const entries = await readServerRows<OutboxEntry>(database, 'outbox', serverId);
  return (
    assets.filter((asset) => asset.storage === 'local').length + selectUnsentItems(entries).length
  );
}

export async function deleteServerData(
  database: Database,
  files: FileStore,
  serverId: string,
): Promise<void> {
  const assets = await readServerRows<DeviceAsset>(database, 'assets', serverId);
  await database.runTransaction(
    ['folders', 'assets', 'outbox'].map((table): Statement => [
      `DELETE FROM ${table} WHERE scope LIKE ?`,
      `${serverId}/%`,
    ]),
  );
  for (const path of assets.flatMap(listFilePaths)) await files.deleteFile(path);
  await deleteServerPreferences(serverId);
}
