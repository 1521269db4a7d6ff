import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ListRow } from '@/components';
import { spacing } from '@/constants/theme';
import { getFolderIcon, useFolderTree } from '@/features/folders';
import type { LibraryFolder } from '@/lib/library/types';

import { openFolder } from './openFolder';

interface SubfolderGridProps {
  folders: LibraryFolder[];
  onLongPress(folder: LibraryFolder): void;
}

export function SubfolderGrid({ folders, onLongPress }: SubfolderGridProps): ReactNode {
  const { t } = useTranslation();
  const { tree } = useFolderTree();
  return (
    <View style={styles.grid}>
      {folders.map((folder) => (
        <Card key={folder.id} style={styles.card}>
          <ListRow
            title={folder.name}
            subtitle={t('folders.itemCount', { count: tree.countAssets(folder) })}
            leading={<Icon name={getFolderIcon(folder)} size={26} color="accent" />}
            trailing={null}
            onPress={() => openFolder(folder)}
            onLongPress={() => onLongPress(folder)}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: {
    flexGrow: 1,
    flexBasis: 132,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
  },
});
