import type { FileStore } from '@/lib/device/files';
import type { Database } from '@/lib/storage/Database';

/** Lists every `sourceUri`, in any workspace. Each may be its asset's only copy. */
export async function listSourceUris(database: Database): Promise<string[]> {
  const rows = await database.readRows<{ uri: string }>(
    "SELECT json_extract(data, '$.sourceUri') AS uri FROM assets WHERE uri IS NOT NULL",
  );
  return rows.map(({ uri }) => uri);
}

export async function cleanTemporaryFiles(database: Database, files: FileStore): Promise<void> {
  await files.deleteExpiredTemporaryFiles(await listSourceUris(database));
}
