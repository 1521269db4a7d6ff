import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Text, Touchable } from '@/components';
import { palette, radius, spacing } from '@/constants/theme';
import { AssetImage } from '@/features/assets';
import { useTagLabels } from '@/features/tags';
import type { SearchResult, TextSegment } from '@/lib/api';
import { formatDay, formatDuration, joinDetails } from '@/lib/format';
import { fromRemoteAsset } from '@/lib/library/assetFields';

interface ResultRowProps {
  result: SearchResult;
  /** Set when the result belongs to another organisation than the current one. */
  organisationName?: string;
  onPress(): void;
}

export function ResultRow({ result, organisationName, onPress }: ResultRowProps): ReactNode {
  const asset = fromRemoteAsset(result);
  const tagLabels = useTagLabels(asset.tags);
  const { title, snippet, folderNames } = result.match;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <AssetImage asset={asset} style={styles.thumbnail} />
      <View style={styles.texts}>
        <HighlightedText variant="bodyStrong" segments={title} />
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {joinDetails(
            organisationName,
            folderNames.join(' › '),
            formatDay(result.capturedAt),
            result.durationMs !== null && formatDuration(result.durationMs),
          )}
        </Text>
        {snippet.length > 0 && <HighlightedText variant="caption" segments={snippet} />}
        <View style={styles.tags}>
          {tagLabels.map((label, index) => (
            <Badge key={index} tone="neutral" label={label} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

function HighlightedText({
  segments,
  variant,
}: {
  segments: TextSegment[];
  variant: 'bodyStrong' | 'caption';
}): ReactNode {
  return (
    <Text variant={variant} numberOfLines={2}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant={variant} color="ink" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  thumbnail: { width: 76, height: 76, borderRadius: radius.md },
  texts: { flex: 1, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  match: { borderRadius: 3, backgroundColor: palette.yellowTint },
});
