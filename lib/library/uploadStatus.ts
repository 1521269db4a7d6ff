import type { UserData } from '@/lib/storage/UserDataStore';
import { describeOperation } from '@/lib/sync/operations';
import { getUploadSubjectId } from '@/lib/sync/operations/uploads';
import type { OutboxEntry } from '@/lib/sync/types';

/** Every visible tile asks about the same outbox snapshot. */
const failuresBySnapshot = new WeakMap<UserData['outbox'], Map<string, OutboxEntry>>();

/** Maps each subject to the failed entry that stops it: its own, or one that it depends on. */
function indexFailures(outbox: UserData['outbox']): Map<string, OutboxEntry> {
  const failures = new Map<string, OutboxEntry>();
  for (const entry of outbox.values()) {
    const { subjectId, dependencyIds = [] } = describeOperation(entry.operation);
    const inherited = [subjectId, ...dependencyIds]
      .map((id) => failures.get(id ?? ''))
      .find(Boolean);
    const failure = inherited ?? (entry.errorCode ? entry : undefined);
    if (failure) failures.set(subjectId, failure);
  }
  return failures;
}

/** Returns the failed entry that keeps the asset from being uploaded, if any. */
export function findUploadError(
  outbox: UserData['outbox'],
  assetId: string,
): OutboxEntry | undefined {
  const failures = failuresBySnapshot.get(outbox) ?? indexFailures(outbox);
  failuresBySnapshot.set(outbox, failures);
  return failures.get(getUploadSubjectId(assetId)) ?? failures.get(assetId);
}
