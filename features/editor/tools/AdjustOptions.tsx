import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';

import { ADJUSTMENT_NAMES, type AdjustmentName, MAX_ADJUSTMENT } from '../model/operations';
import type { Editor } from '../useEditor';
import { OptionChips } from './OptionChips';
import { OptionRow } from './OptionRow';
import { ValueSlider } from './ValueSlider';

const ADJUSTMENT_RANGE = { min: -MAX_ADJUSTMENT, max: MAX_ADJUSTMENT };

export function AdjustOptions({
  editor: { edit, draft, dispatch },
}: {
  editor: Editor;
}): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState<AdjustmentName>('brightness');
  return (
    <>
      <OptionChips
        options={ADJUSTMENT_NAMES.map((option) => ({
          label: t(`editor.adjustments.${option}`),
          isSelected: option === name,
          onSelect: () => setName(option),
        }))}
      />
      <OptionRow>
        <ValueSlider
          key={name}
          label={t(`editor.adjustments.${name}`)}
          value={edit.adjustments[name]}
          range={ADJUSTMENT_RANGE}
          formatValue={(value) => (value > 0 ? `+${value}` : String(value))}
          onPreview={(value) => draft.set(value === null ? null : { type: 'adjust', name, value })}
          onChange={(value) => dispatch({ type: 'adjust', name, value })}
        />
        <IconButton
          icon="close-circle-outline"
          tone="surface"
          label={t('editor.reset')}
          disabled={edit.adjustments[name] === 0}
          onPress={() => dispatch({ type: 'adjust', name, value: 0 })}
        />
      </OptionRow>
    </>
  );
}
