import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import type { Transaction } from '@/lib/storage/UserDataStore';
import { enqueueOperation } from '@/lib/sync/entries';
import { describeOperation, type Operation } from '@/lib/sync/operations';
import { selectDependentEntries } from '@/lib/sync/scheduling';
import type { OutboxEntry } from '@/lib/sync/types';
import type { Workspace } from '@/lib/workspace/Workspace';

import { placeAsset } from './placement';
import type { DeviceAsset } from './types';

/** Gives up a queued write, and the writes that need it or that it would have kept private. */
export function discardEntry({ userData }: Workspace, entry: OutboxEntry): Promise<void> {
  return userData.runTransaction((transaction) => removeEntry(transaction, entry));
}

function removeEntry(transaction: Transaction, { id, operation }: OutboxEntry): void {
  if (!transaction.data.outbox.has(id)) return;
  if (operation.type === 'upload.send') return discardSubject(transaction, operation.assetId);
  const { subjectId } = describeOperation(operation);
  if (operation.type.endsWith('.create') || isUnsentAssetMove(transaction, operation)) {
    return discardSubject(transaction, subjectId);
  }
  if (operation.type === 'folder.update' && operation.changes.visibility === 'private') {
    const entries = [...transaction.data.outbox.values()];
    for (const laterEntry of entries.slice(entries.findIndex((entry) => entry.id === id) + 1)) {
      const { dependencyIds = [] } = describeOperation(laterEntry.operation);
      if (dependencyIds.includes(subjectId)) removeEntry(transaction, laterEntry);
    }
  }
  transaction.deleteRow('outbox', id);
}

/** Without such a move, the file would be uploaded to the folder that the member took it out of. */
function isUnsentAssetMove({ data }: Transaction, operation: Operation): boolean {
  return (
    operation.type === 'asset.update' &&
    operation.changes.folderId !== undefined &&
    data.assets.get(operation.asset.id)?.uploadedAt === null
  );
}

/** Removes the queued upload of `asset`. The caller then moves or deletes its row. */
export function withdrawUpload(transaction: Transaction, asset: DeviceAsset): void {
  if (asset.storage === 'server' && asset.uploadedAt === null) {
    discardSubject(transaction, asset.id, asset.id);
  }
}

/** Returns the asset whose content `operation` would have put on the server. */
function findUnsentAsset(operation: Operation): { assetId: string; title: string } | null {
  if (operation.type === 'upload.send') return operation;
  if (operation.type !== 'clip.create') return null;
  return { assetId: operation.clip.id, title: operation.clip.title };
}

/** Each asset whose upload is discarded moves to the local default bin, so that none is lost. */
function discardSubject(
  transaction: Transaction,
  subjectId: string,
  excludedAssetId?: string,
): void {
  for (const { id, operation } of selectDependentEntries(
    transaction.data.outbox.values(),
    subjectId,
  )) {
    if (operation.type === 'upload.cancel') continue;
    transaction.deleteRow('outbox', id);
    const unsentAsset = findUnsentAsset(operation);
    if (!unsentAsset) continue;
    const { assetId, title } = unsentAsset;
    enqueueOperation(transaction, { type: 'upload.cancel', assetId, title });
    const asset = transaction.data.assets.get(assetId);
    if (asset && assetId !== excludedAssetId) {
      const folderId = getOrCreateLocalBin(transaction);
      placeAsset(transaction, asset, { storage: 'local', folderId, ancestorIds: [] });
    }
  }
}

export function getOrCreateLocalBin(transaction: Transaction): string {
  const name = t('folders.defaultBin');
  const bins = [...transaction.data.folders.values()].filter((folder) => folder.parentId === null);
  const bin = bins.find((folder) => folder.name === name) ?? {
    id: randomUUID(),
    parentId: null,
    name,
  };
  transaction.putRow('folders', bin);
  return bin.id;
}
