import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Section } from '@/components';
import { useAttributes } from '@/features/workspace';
import { resolveTags } from '@/lib/library/assetFilter';
import type { LibraryAsset } from '@/lib/library/types';

import { TagEditorSheet } from './TagEditorSheet';
import { formatTag, formatTagValue } from './tagValues';
import { useCanTag } from './useCanTag';

export function TagSection({ asset }: { asset: LibraryAsset }): ReactNode {
  const { t } = useTranslation();
  const tags = resolveTags(asset.tags, useAttributes());
  const canTag = useCanTag([asset]);
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = canTag ? () => setIsEditing(true) : undefined;

  if (tags.length === 0 && !canTag) return null;
  return (
    <Section title={t('tags.title')}>
      <ChipGroup>
        {tags.map(({ attribute, value }) => (
          <Chip
            key={attribute.id}
            label={attribute.name}
            value={formatTagValue(attribute, value)}
            aria-label={formatTag(attribute, value)}
            onPress={openEditor}
          />
        ))}
        {canTag && <Chip tone="tonal" icon="add" label={t('tags.add')} onPress={openEditor} />}
      </ChipGroup>
      {isEditing && <TagEditorSheet assets={[asset]} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
