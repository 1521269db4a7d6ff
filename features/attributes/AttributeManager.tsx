import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  IconCircle,
  ListRow,
  QueryPlaceholder,
  ScreenContent,
} from '@/components';
import { ATTRIBUTE_ICONS } from '@/features/tags';
import { useAttributesQuery, useWorkspace } from '@/features/workspace';
import { type AttributeRead, listAttributeUsageOptions } from '@/lib/api';

import { AttributeSheet } from './AttributeSheet';
import { countTags } from './usage';

export function AttributeManager(): ReactNode {
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const query = useAttributesQuery();
  const usage = useQuery({ ...listAttributeUsageOptions({ client }), staleTime: 0 }).data?.items;
  const [editing, setEditing] = useState<{ attribute?: AttributeRead } | null>(null);

  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <ScreenContent>
      {query.data.items.map((attribute) => (
        <Card key={attribute.id}>
          <ListRow
            title={attribute.name}
            subtitle={attribute.choices.join(', ') || t(`attributes.types.${attribute.type}`)}
            value={usage && t('attributes.tagCount', { count: countTags(usage, attribute.id) })}
            leading={<IconCircle icon={ATTRIBUTE_ICONS[attribute.type]} tone="tonal" />}
            onPress={() => setEditing({ attribute })}
          />
        </Card>
      ))}
      {query.data.items.length === 0 && (
        <EmptyState
          icon="pricetags-outline"
          title={t('tags.noAttributes')}
          message={t('attributes.emptyMessage')}
        />
      )}
      <Button
        tone="neutral"
        icon="add"
        label={t('attributes.new')}
        onPress={() => setEditing({})}
      />
      {editing && <AttributeSheet attribute={editing.attribute} onClose={() => setEditing(null)} />}
    </ScreenContent>
  );
}
