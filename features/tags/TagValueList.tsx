import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, ListRow, QueryPlaceholder } from '@/components';
import { spacing } from '@/constants/theme';
import { useAttributesQuery } from '@/features/workspace';
import type { TagValues } from '@/lib/library/types';

import { TagValueControl } from './TagValueControl';
import { ATTRIBUTE_ICONS, formatTagValue } from './tagValues';

interface TagValueListProps {
  /** The tags of each item that is being edited. */
  tagSets: TagValues[];
  onChange(attributeId: string, value: string | null): void;
}

/** One row per attribute, which expands to set or clear its value. */
export function TagValueList({ tagSets, onChange }: TagValueListProps): ReactNode {
  const { t } = useTranslation();
  const query = useAttributesQuery();
  const [expandedId, setExpandedId] = useState<string | null>(null);

  function changeValue(attributeId: string, value: string | null): void {
    setExpandedId(null);
    onChange(attributeId, value);
  }

  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.items.length === 0) {
    return (
      <ListRow
        icon="pricetags-outline"
        title={t('tags.noAttributes')}
        subtitle={t('tags.noAttributesHint')}
      />
    );
  }
  return (
    <View>
      {query.data.items.map((attribute) => {
        const values = [...new Set(tagSets.map((tags) => tags[attribute.id]))];
        const commonValue = values.length === 1 ? values[0] : undefined;
        const isExpanded = attribute.id === expandedId;
        const placeholder = values.length > 1 ? t('tags.mixed') : undefined;
        return (
          <View key={attribute.id}>
            <ListRow
              icon={ATTRIBUTE_ICONS[attribute.type]}
              title={attribute.name}
              value={
                commonValue === undefined ? placeholder : formatTagValue(attribute, commonValue)
              }
              trailing={
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="outline" />
              }
              aria-expanded={isExpanded}
              onPress={() => setExpandedId(isExpanded ? null : attribute.id)}
            />
            {isExpanded && (
              <View style={styles.control}>
                <TagValueControl
                  attribute={attribute}
                  value={commonValue}
                  onChange={(value) => changeValue(attribute.id, value)}
                />
                {values.some(Boolean) && (
                  <Button
                    pill
                    tone="link"
                    label={t('tags.clear', { name: attribute.name })}
                    onPress={() => changeValue(attribute.id, null)}
                  />
                )}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.sm, paddingBottom: spacing.sm },
});
