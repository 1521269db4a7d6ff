import { addAsset } from '@/lib/library/addAsset';
import { getAssetLocation } from '@/lib/library/assetFields';
import type { FolderTree } from '@/lib/library/FolderTree';
import type { LibraryAsset } from '@/lib/library/types';
import { selectVersionStack } from '@/lib/library/versions';
import type { Workspace } from '@/lib/workspace/Workspace';

import type { Edit } from './model/operations';
import { exportEdit } from './rendering/exportEdit';
import { prepareResources } from './rendering/renderer';
import { decodePhoto, type EditorSource } from './source';

export async function renderFullSize(source: EditorSource, edit: Edit): Promise<Uint8Array> {
  const { image } = await decodePhoto(source.file);
  try {
    return exportEdit(edit, prepareResources(edit.annotations, image, source.fonts));
  } finally {
    image.dispose();
  }
}

interface NewVersion {
  /** The asset that was edited. */
  asset: LibraryAsset;
  /** Every known version of the same original. */
  versions: LibraryAsset[];
  jpeg: Uint8Array;
}

/** Adds `jpeg` on top of the member's own versions and returns the new asset's id. */
export async function saveVersion(
  workspace: Workspace,
  tree: FolderTree,
  { asset, versions, jpeg }: NewVersion,
): Promise<string> {
  const newestOwn = selectVersionStack(versions, { ...asset, ownerId: workspace.userId }).at(-1);
  const fileName = `${asset.fileName.replace(/(-edited)?\.[^.]*$/, '')}-edited.jpg`;
  return addAsset(
    workspace,
    {
      uri: await workspace.device.files.writeTemporaryFile(fileName, jpeg),
      fileName,
      title: asset.title,
      capturedAt: new Date(asset.capturedAt),
      isCaptureTimeEstimated: false,
      location: getAssetLocation(asset),
      locationSource: asset.locationSource,
      tags: asset.tags,
      version: {
        versionOf: asset.versionOf ?? asset.id,
        versionNumber: (newestOwn?.versionNumber ?? 0) + 1,
      },
    },
    tree.getDestinationOf(newestOwn ?? asset),
  );
}
