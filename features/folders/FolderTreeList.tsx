import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, Icon, IconButton, ListRow } from '@/components';
import { spacing } from '@/constants/theme';
import type { LibraryFolder } from '@/lib/library/types';

import { getFolderIcon } from './folderLabels';
import { useFolderTree } from './FolderTreeProvider';
import { useFolderSummary } from './useFolderSummary';

interface FolderCallbacks {
  isDisabled?(folder: LibraryFolder): boolean;
  onPress(folder: LibraryFolder): void;
  onLongPress?(folder: LibraryFolder): void;
}

export function FolderTreeList({
  folders,
  ...callbacks
}: FolderCallbacks & { folders: LibraryFolder[] }): ReactNode {
  return (
    <View>
      {folders.map((folder) => (
        <FolderNode key={folder.id} folder={folder} {...callbacks} />
      ))}
    </View>
  );
}

function FolderNode({
  folder,
  ...callbacks
}: FolderCallbacks & { folder: LibraryFolder }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tree } = useFolderTree();
  const summariseFolder = useFolderSummary();
  const [isExpanded, setIsExpanded] = useState(false);
  const children = tree.listChildren(folder.id);
  return (
    <>
      <View style={styles.row}>
        <ListRow
          title={folder.name}
          subtitle={summariseFolder(folder)}
          leading={<Icon name={getFolderIcon(folder)} size={26} color="accent" />}
          trailing={null}
          disabled={callbacks.isDisabled?.(folder)}
          style={styles.folder}
          onPress={() => callbacks.onPress(folder)}
          onLongPress={() => callbacks.onLongPress?.(folder)}
        />
        {children.length > 0 && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t(isExpanded ? 'folders.collapse' : 'folders.expand', { name: folder.name })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {isExpanded && (
        <View style={styles.children}>
          <FolderTreeList folders={children} {...callbacks} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  folder: { flex: 1 },
  children: {
    marginLeft: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.outlineVariant,
  },
}));
