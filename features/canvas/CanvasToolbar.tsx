import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, type IconName, Touchable } from '@/components';
import { darkColors, MIN_TOUCH_SIZE, palette, radius, spacing } from '@/constants/theme';
import type { CanvasSettings, CanvasTool } from '@/lib/canvasBridge';

const TOOLS: [CanvasTool, IconName][] = [
  ['pan', 'hand-left-outline'],
  ['pen', 'pencil'],
  ['highlighter', 'brush'],
  ['arrow', 'arrow-forward'],
  ['text', 'text'],
  ['eraser', 'backspace-outline'],
];
const COLOR_NAMES = ['yellow', 'live', 'success', 'accent', 'white'] as const;

export type Brush = Pick<CanvasSettings, 'tool' | 'color'>;

function ColorButton({
  color,
  label,
  onPress,
}: {
  color: string;
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.colorButton} onPress={onPress}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
    </Touchable>
  );
}

/** The tools and the current colour, which opens the other colours in their place. */
export function CanvasToolbar({
  brush,
  onChange,
}: {
  brush: Brush;
  onChange(brush: Brush): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isChoosingColor, setIsChoosingColor] = useState(false);

  function changeBrush(changes: Partial<Brush>): void {
    void selectionAsync();
    setIsChoosingColor(false);
    onChange({ ...brush, ...changes });
  }

  if (isChoosingColor) {
    return (
      <View style={styles.toolbar}>
        {COLOR_NAMES.map((name) => (
          <ColorButton
            key={name}
            color={palette[name]}
            label={t(`canvas.colors.${name}`)}
            onPress={() => changeBrush({ color: palette[name] })}
          />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.toolbar}>
      {TOOLS.map(([tool, icon]) => (
        <IconButton
          key={tool}
          role="radio"
          aria-checked={tool === brush.tool}
          icon={icon}
          tone={tool === brush.tool ? 'inverse' : 'surface'}
          label={t(`canvas.tools.${tool}`)}
          onPress={() => changeBrush({ tool })}
        />
      ))}
      <ColorButton
        color={brush.color}
        label={t('canvas.color')}
        onPress={() => setIsChoosingColor(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: radius.full,
    backgroundColor: darkColors.surface,
  },
  colorButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: spacing.sm },
  swatch: { flex: 1, borderRadius: radius.full },
});
