import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton, Button, IconButton } from '@/components';
import { spacing } from '@/constants/theme';

import type { Editor } from './useEditor';

interface EditorHeaderProps {
  editor: Editor;
  isSaving: boolean;
  onSave(): void;
}

export function EditorHeader({ editor, isSaving, onSave }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { history, dispatch } = editor;
  return (
    <View style={styles.header}>
      <BackButton icon="close" />
      <View style={styles.history}>
        <IconButton
          icon="arrow-undo"
          label={t('common.undo')}
          disabled={history.undoableCount === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
        <IconButton
          icon="arrow-redo"
          label={t('editor.redo')}
          disabled={history.undone.length === 0}
          onPress={() => dispatch({ type: 'redo' })}
        />
      </View>
      <Button
        pill
        tone="inverse"
        label={t(isSaving ? 'editor.saving' : 'editor.save')}
        loading={isSaving}
        disabled={history.applied.length === 0}
        style={styles.save}
        onPress={onSave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  history: { flexDirection: 'row', gap: spacing.sm },
  save: { flexShrink: 1 },
});
