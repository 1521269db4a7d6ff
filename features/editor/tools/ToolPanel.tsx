import { selectionAsync } from 'expo-haptics';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type IconName, ToolButton } from '@/components';
import { darkColors, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';

import type { Tool } from '../settings';
import type { Editor } from '../useEditor';
import { AdjustOptions } from './AdjustOptions';
import { CropOptions } from './CropOptions';
import { BrushOptions, EraserOptions } from './StrokeOptions';
import { TextOptions } from './TextOptions';

const BUTTON_SIZE = 46;
const TOOLS: Record<Tool, { icon: IconName; Options: ComponentType<{ editor: Editor }> }> = {
  brush: { icon: 'brush', Options: BrushOptions },
  eraser: { icon: 'backspace-outline', Options: EraserOptions },
  text: { icon: 'text', Options: TextOptions },
  crop: { icon: 'crop', Options: CropOptions },
  adjust: { icon: 'contrast', Options: AdjustOptions },
};

export function ToolPanel({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { Options } = TOOLS[editor.settings.tool];

  function selectTool(tool: Tool): void {
    void selectionAsync();
    editor.updateSettings({ tool, selectedLabelId: null });
  }

  function renderButton(tool: Tool): ReactNode {
    const isSelected = tool === editor.settings.tool;
    return (
      <ToolButton
        role="radio"
        aria-checked={isSelected}
        icon={TOOLS[tool].icon}
        size={BUTTON_SIZE}
        tone={isSelected ? 'inverse' : 'neutral'}
        label={t(`editor.tools.${tool}`)}
        onPress={() => selectTool(tool)}
      />
    );
  }

  return (
    <View style={[styles.panel, { paddingBottom: bottom + spacing.md }]}>
      <View style={styles.options}>
        <Options editor={editor} />
      </View>
      <View style={styles.tools}>
        {renderButton('brush')}
        {renderButton('eraser')}
        {renderButton('text')}
        {renderButton('crop')}
        <ToolButton
          icon="refresh"
          size={BUTTON_SIZE}
          label={t('editor.tools.rotate')}
          onPress={() => editor.dispatch({ type: 'rotate' })}
        />
        {renderButton('adjust')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: darkColors.surface,
  },
  // Every tool has two rows, so the photo keeps its size when the tool changes.
  options: { height: 2 * MIN_TOUCH_SIZE },
  tools: { flexDirection: 'row', paddingHorizontal: spacing.sm },
});
