import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components';
import { getFolderIcon, useFolderTree } from '@/features/folders';
import type { LibraryFolder } from '@/lib/library/types';

import { openFolder } from './openFolder';

/** Who can see the folder, and a link to each of its ancestors. */
export function Breadcrumbs({ folder }: { folder: LibraryFolder }): ReactNode {
  const { t } = useTranslation();
  const ancestors = useFolderTree().tree.listPath(folder.parentId);
  return (
    <>
      <Chip
        tone="tonal"
        icon={folder.visibility === 'shared' ? 'people' : getFolderIcon(folder)}
        label={t(
          folder.storage === 'local'
            ? 'folders.onThisPhone'
            : `folders.visibility.${folder.visibility}`,
        )}
      />
      {ancestors.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          trailingIcon="chevron-forward"
          onPress={() => openFolder({ id })}
        />
      ))}
    </>
  );
}
