import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RenameSheet } from '@/components';

import type { Label } from '../model/operations';
import { measureLabel } from '../rendering/labels';
import type { Editor } from '../useEditor';

const MAX_LABEL_LENGTH = 200;

export function LabelSheet({ editor, label }: { editor: Editor; label: Label }): ReactNode {
  const { t } = useTranslation();

  async function saveText(text: string): Promise<void> {
    if (text === label.text) return;
    editor.dispatch({ ...label, text, size: measureLabel(text, editor.source.fonts) });
    editor.updateSettings({ selectedLabelId: label.id });
  }

  return (
    <RenameSheet
      title={t(label.text ? 'editor.editText' : 'editor.addText')}
      fieldLabel={t('editor.tools.text')}
      submitLabel={t('common.done')}
      name={label.text}
      maxLength={MAX_LABEL_LENGTH}
      onSave={saveText}
      onClose={() => editor.updateSettings({ typedLabel: null })}
    />
  );
}
