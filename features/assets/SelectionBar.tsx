import { Portal } from '@rn-primitives/portal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  createThemedStyles,
  SectionTitle,
  ToolButton,
  useHardwareBack,
} from '@/components';
import { radius, spacing } from '@/constants/theme';
import { TagEditorSheet, useCanTag } from '@/features/tags';
import type { LibraryAsset } from '@/lib/library/types';

import { useAssetActions } from './useAssetActions';

/** The actions for a multi-selection. The portal lets it cover the tab bar. */
export function SelectionBar({
  assets,
  onClear,
}: {
  assets: LibraryAsset[];
  onClear(): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const actions = useAssetActions(assets, { onTransferred: onClear, onDeleted: onClear });
  const canTag = useCanTag(assets);
  const [isTagging, setIsTagging] = useState(false);
  useHardwareBack(onClear);

  return (
    <>
      <Portal name="asset-selection">
        <View style={[styles.bar, { paddingBottom: bottom + spacing.md }]}>
          <SectionTitle
            title={t('assets.selectedCount', { count: assets.length })}
            action={<Button pill tone="link" label={t('common.cancel')} onPress={onClear} />}
          />
          <View style={styles.actions}>
            {canTag && (
              <ToolButton
                icon="pricetag-outline"
                label={t('tags.tag')}
                onPress={() => setIsTagging(true)}
              />
            )}
            {actions.buttons}
          </View>
        </View>
      </Portal>
      {actions.sheet}
      {isTagging && <TagEditorSheet assets={assets} onClose={() => setIsTagging(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.16)',
  },
  actions: { flexDirection: 'row' },
}));
