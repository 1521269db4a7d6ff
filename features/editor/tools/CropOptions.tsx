import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components';

import { fitAspectRatio } from '../model/crop';
import { rotateSize, type Size } from '../model/geometry';
import { getOutputSize } from '../model/operations';
import type { Editor } from '../useEditor';
import { OptionChips } from './OptionChips';
import { OptionRow } from './OptionRow';

const ASPECT_PRESETS: Size[] = [
  { width: 1, height: 1 },
  { width: 4, height: 3 },
  { width: 3, height: 4 },
  { width: 16, height: 9 },
  { width: 9, height: 16 },
];

/** Allows for the rounding of each side of `size` to whole pixels. */
function hasAspect(size: Size, aspect: Size): boolean {
  const error = Math.abs(size.width * aspect.height - size.height * aspect.width);
  return error <= aspect.width + aspect.height;
}

export function CropOptions({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { edit, settings, dispatch, updateSettings } = editor;
  const outputSize = getOutputSize(edit);
  const originalAspect = rotateSize(edit.sourceSize, edit.quarterTurns);
  const otherAspects = ASPECT_PRESETS.filter((aspect) => !hasAspect(originalAspect, aspect));
  const presets = [
    { label: t('editor.originalAspect'), aspect: originalAspect },
    ...otherAspects.map((aspect) => ({ label: `${aspect.width}:${aspect.height}`, aspect })),
  ];
  const selectedPreset = presets.find(
    ({ aspect }) => settings.isAspectLocked && hasAspect(outputSize, aspect),
  );

  function selectAspect(aspect: Size): void {
    const { width, height } = rotateSize(aspect, edit.quarterTurns);
    updateSettings({ isAspectLocked: true });
    dispatch({ type: 'crop', rect: fitAspectRatio(edit.crop, width / height, edit.sourceSize) });
  }

  return (
    <>
      <OptionChips
        options={[
          {
            label: t('editor.freeAspect'),
            isSelected: !settings.isAspectLocked,
            onSelect: () => updateSettings({ isAspectLocked: false }),
          },
          ...presets.map((preset) => ({
            label: preset.label,
            isSelected: preset === selectedPreset,
            onSelect: () => selectAspect(preset.aspect),
          })),
        ]}
      />
      <OptionRow>
        <Text variant="caption" color="onSurfaceVariant" compact>
          {t('editor.dimensions', { ...outputSize })}
        </Text>
      </OptionRow>
    </>
  );
}
