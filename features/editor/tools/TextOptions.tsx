import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, IconButton } from '@/components';

import { getCenter } from '../model/geometry';
import { findLabel, type Label } from '../model/operations';
import { LABEL_FONT_SIZE } from '../rendering/labels';
import { LABEL_SIZE_RANGE } from '../settings';
import type { Editor } from '../useEditor';
import { ColorSwatches } from './ColorSwatches';
import { OptionRow } from './OptionRow';
import { ValueSlider } from './ValueSlider';

export function TextOptions({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { edit, settings } = editor;
  const label = findLabel(edit, settings.selectedLabelId);

  function changeColor(color: string): void {
    editor.updateSettings({ labelColor: color });
    if (label && label.color !== color) editor.dispatch({ ...label, color });
  }

  return (
    <>
      <ColorSwatches color={label?.color ?? settings.labelColor} onChange={changeColor} />
      <OptionRow>
        {label ? (
          <LabelControls editor={editor} label={label} />
        ) : (
          <Chip
            icon="add"
            label={t('editor.addText')}
            onPress={() => editor.startLabel(getCenter(edit.crop))}
          />
        )}
      </OptionRow>
    </>
  );
}

function LabelControls({ editor, label }: { editor: Editor; label: Label }): ReactNode {
  const { t } = useTranslation();
  const { draft, projection, dispatch, updateSettings } = editor;
  const unscaledSize = LABEL_FONT_SIZE * projection.scale;
  const resizeLabel = (size: number): Label => ({ ...label, scale: size / unscaledSize });
  return (
    <>
      <ValueSlider
        label={t('editor.textSize')}
        value={Math.round(label.scale * unscaledSize)}
        range={LABEL_SIZE_RANGE}
        formatValue={(value) => t('editor.pixels', { value })}
        onPreview={(size) => draft.set(size === null ? null : resizeLabel(size))}
        onChange={(size) => dispatch(resizeLabel(size))}
      />
      <IconButton
        icon="create-outline"
        tone="surface"
        label={t('editor.editText')}
        onPress={() => updateSettings({ typedLabel: label })}
      />
      <IconButton
        icon="trash-outline"
        tone="surface"
        label={t('editor.removeText')}
        onPress={() => dispatch({ type: 'remove', id: label.id })}
      />
    </>
  );
}
