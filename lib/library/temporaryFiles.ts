import type { FileStore } from '@/lib/device/files';
import type { Database } from '@/lib/storage/Database';

/** Retains every `sourceUri`, in any workspace, because it may be the asset's only copy. */
export async function cleanTemporaryFiles(database: Database, files: FileStore): Promise<void> {
  const rows = await database.readRows<{ uri: string }>(
    "SELECT json_extract(data, '$.sourceUri') AS uri FROM assets WHERE uri IS NOT NULL",
  );
  await files.deleteExpiredTemporaryFiles(rows.map(({ uri }) => uri));
}
