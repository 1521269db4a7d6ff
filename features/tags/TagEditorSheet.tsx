import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Sheet, showErrorToast } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { tagAssets } from '@/lib/library/tags';
import type { LibraryAsset } from '@/lib/library/types';

import { TagValueList } from './TagValueList';

/** Each change is saved as it is made. */
export function TagEditorSheet({
  assets,
  onClose,
}: {
  assets: LibraryAsset[];
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  return (
    <Sheet title={t('tags.editorTitle', { count: assets.length })} onClose={onClose}>
      <Card>
        <TagValueList
          tagSets={assets.map((asset) => asset.tags)}
          onChange={(attributeId, value) =>
            tagAssets(workspace, assets, attributeId, value).catch(showErrorToast)
          }
        />
      </Card>
    </Sheet>
  );
}
