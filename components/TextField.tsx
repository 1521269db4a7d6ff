import { type ReactNode, type Ref, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT, palette, radius, spacing, typography } from '@/constants/theme';

import { FieldFrame } from './FieldFrame';
import { createThemedStyles, useColors } from './theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={palette.accent}
        style={[styles.input, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
    </FieldFrame>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: CONTROL_HEIGHT - 4,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.onSurface,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
  },
}));
