import type { Coordinates } from '@/lib/device/location';
import { addAsset } from '@/lib/library/addAsset';
import type { Destination } from '@/lib/library/types';
import type { Workspace } from '@/lib/workspace/Workspace';

import type { PickedFile } from './pickers';

interface ImportFailure {
  file: PickedFile;
  error: unknown;
}

interface ImportOptions {
  destination: Destination;
  /** Replaces the location of every file. Null keeps each file's own. */
  deviceLocation: Coordinates | null;
  onProgress(fileCount: number): void;
}

/** Imports one file at a time. An unreadable or refused file does not stop the others. */
export async function importFiles(
  workspace: Workspace,
  files: PickedFile[],
  { destination, deviceLocation, onProgress }: ImportOptions,
): Promise<ImportFailure[]> {
  const failures: ImportFailure[] = [];
  for (const [index, file] of files.entries()) {
    const locationSource = deviceLocation ? 'device' : 'embedded';
    try {
      const original = await file.readOriginal();
      const location = deviceLocation ?? original.location;
      await addAsset(
        workspace,
        { ...file, uri: original.uri, location, locationSource, isCaptureTimeEstimated: true },
        destination,
      );
    } catch (error) {
      failures.push({ file, error });
    }
    onProgress(index + 1);
  }
  return failures;
}
