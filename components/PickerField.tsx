import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '@/constants/theme';

import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { ChoiceRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  text: string;
  icon: IconName;
  error?: string;
  children(closePicker: () => void): ReactNode;
}

/** A form field that shows `text` and opens its picker in a sheet. */
export function PickerField({ label, text, icon, error, children }: PickerFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label} error={error}>
      <Touchable aria-label={`${label}, ${text}`} style={styles.button} onPress={openPicker}>
        <Icon name={icon} size={18} color="onSurfaceVariant" />
        <Text numberOfLines={1}>{text}</Text>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={closePicker}>
          {children(closePicker)}
        </Sheet>
      )}
    </FieldFrame>
  );
}

interface SelectFieldProps<Value> {
  label: string;
  icon: IconName;
  /** The first option also stands for a value that is not among them. */
  options: { value: Value; title: string; subtitle?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value extends string | null>({
  options,
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>): ReactNode {
  const selected = options.find((option) => option.value === value) ?? options[0];
  return (
    <PickerField text={selected?.title ?? ''} {...props}>
      {(closePicker) => (
        <View role="radiogroup">
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              title={option.title}
              subtitle={option.subtitle}
              selected={option === selected}
              onPress={() => {
                closePicker();
                onChange(option.value);
              }}
            />
          ))}
        </View>
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT - 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
