import { useHasPermission, useWorkspace } from '@/features/workspace';
import type { LibraryAsset } from '@/lib/library/types';

export function useCanTag(assets: LibraryAsset[]): boolean {
  const { userId } = useWorkspace();
  return (
    useHasPermission('assets.tag_visible') || assets.every(({ ownerId }) => ownerId === userId)
  );
}
