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

/** Gives up a queued write. Giving up a creation also gives up the writes that need it. */
export function discardEntry({ userData }: Workspace, entry: OutboxEntry): Promise<void> {
  const { operation } = entry;
  return userData.runTransaction((transaction) => {
    if (operation.type === 'upload.send') discardSubject(transaction, operation.assetId);
    else if (operation.type.endsWith('.create')) {
      discardSubject(transaction, describeOperation(operation).subjectId);
    } else transaction.deleteRow('outbox', entry.id);
  });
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
