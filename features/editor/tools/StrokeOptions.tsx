import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components';

import { STROKE_SIZE_RANGE } from '../settings';
import type { Editor } from '../useEditor';
import { ColorSwatches } from './ColorSwatches';
import { OptionRow } from './OptionRow';
import { ValueSlider } from './ValueSlider';

export function BrushOptions({
  editor: { settings, updateSettings },
}: {
  editor: Editor;
}): ReactNode {
  return (
    <>
      <ColorSwatches
        color={settings.brushColor}
        onChange={(brushColor) => updateSettings({ brushColor })}
      />
      <SizeRow size={settings.brushSize} onChange={(brushSize) => updateSettings({ brushSize })} />
    </>
  );
}

export function EraserOptions({
  editor: { settings, updateSettings },
}: {
  editor: Editor;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <OptionRow>
        <Text variant="caption" color="onSurfaceVariant" compact>
          {t('editor.eraserHint')}
        </Text>
      </OptionRow>
      <SizeRow
        size={settings.eraserSize}
        onChange={(eraserSize) => updateSettings({ eraserSize })}
      />
    </>
  );
}

function SizeRow({ size, onChange }: { size: number; onChange(size: number): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionRow>
      <Text variant="caption" color="onSurfaceVariant" compact>
        {t('editor.size')}
      </Text>
      <ValueSlider
        label={t('editor.size')}
        value={size}
        range={STROKE_SIZE_RANGE}
        formatValue={(value) => t('editor.pixels', { value })}
        onChange={onChange}
      />
    </OptionRow>
  );
}
