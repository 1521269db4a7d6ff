import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components';
import { spacing } from '@/constants/theme';
import { useWorkspace } from '@/features/workspace';
import { getTextPreviewOptions } from '@/lib/api';

/** The first lines of an uploaded plain-text file. */
export function TextPreview({ assetId }: { assetId: string }): ReactNode {
  const { client } = useWorkspace();
  const { data } = useQuery(getTextPreviewOptions({ client, path: { asset_id: assetId } }));
  if (!data?.text) return null;
  return (
    <Card style={styles.card}>
      <Text selectable>{data.text.trimEnd()}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg },
});
