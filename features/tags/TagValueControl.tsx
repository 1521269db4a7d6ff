import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';

import { Button, ChipGroup, DayField, FormTextField, OptionChip } from '@/components';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import type { AttributeRead } from '@/lib/api';
import { buildTextSchema } from '@/lib/validation';

import { formatTagValue, parseNumber } from './tagValues';

interface TagValueControlProps {
  attribute: AttributeRead;
  value: string | undefined;
  /** Receives the value in the server's canonical form. */
  onChange(value: string): void;
}

/** The input that suits the attribute's type. */
export function TagValueControl(props: TagValueControlProps): ReactNode {
  const { attribute, value, onChange } = props;
  if (attribute.type === 'date') {
    return <DayField label={attribute.name} value={value ?? null} onChange={onChange} />;
  }
  if (attribute.type !== 'choice') return <TypedValueForm {...props} />;
  return (
    <ChipGroup>
      {attribute.choices.map((choice) => (
        <OptionChip
          key={choice}
          label={choice}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipGroup>
  );
}

function buildValueSchema({ name, type }: AttributeRead): z.ZodType<string, string> {
  const text = buildTextSchema(MAX_TITLE_LENGTH);
  return type === 'number'
    ? text.transform((value) => parseNumber(value)).pipe(z.string(t('tags.notANumber', { name })))
    : text;
}

function TypedValueForm({ attribute, value, onChange }: TagValueControlProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: buildValueSchema(attribute) })),
    defaultValues: { value: value === undefined ? '' : formatTagValue(attribute, value) },
  });
  const submitForm = handleSubmit((values) => onChange(values.value));
  // The iOS decimal pad has no minus sign.
  const numberKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return (
    <>
      <FormTextField
        control={control}
        name="value"
        label={attribute.name}
        keyboardType={attribute.type === 'number' ? numberKeyboard : 'default'}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button pill label={t('tags.apply')} onPress={submitForm} />
    </>
  );
}
