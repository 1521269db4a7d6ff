import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Badge, Text, Touchable } from '@/components';
import { radius, spacing } from '@/constants/theme';
import { useFolderSummary, useFolderTree } from '@/features/folders';
import type { LibraryFolder } from '@/lib/library/types';

import { CoverImage } from './CoverImage';
import { openFolder } from './openFolder';

interface BinCarouselProps {
  bins: LibraryFolder[];
  onLongPress(bin: LibraryFolder): void;
}

export function BinCarousel({ bins, onLongPress }: BinCarouselProps): ReactNode {
  const { t } = useTranslation();
  const { tree } = useFolderTree();
  const summariseFolder = useFolderSummary();
  return (
    <FlatList
      horizontal
      data={bins}
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.content}
      renderItem={({ item: bin }) => (
        <Touchable
          style={styles.bin}
          onPress={() => openFolder(bin)}
          onLongPress={() => onLongPress(bin)}
        >
          <CoverImage assetId={tree.findCoverAssetId(bin)} style={styles.cover} />
          <Text variant="bodyStrong" compact>
            {bin.name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" compact>
            {summariseFolder(bin)}
          </Text>
          {bin.storage === 'server' && bin.visibility === 'private' && (
            <Badge
              icon="lock-closed"
              label={t('folders.visibility.private')}
              style={styles.badge}
            />
          )}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.page },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  bin: { width: 150 },
  cover: { height: 104, marginBottom: 6, borderRadius: radius.lg },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
