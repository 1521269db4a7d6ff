import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { buildTextSchema } from '@/lib/validation';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { FormTextField } from './TextField';
import { showErrorToast } from './Toast';

interface RenameSheetProps {
  title: string;
  name: string;
  maxLength: number;
  /** The default is "Name". */
  fieldLabel?: string;
  /** The default is "Save". */
  submitLabel?: string;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function RenameSheet({
  title,
  name,
  maxLength,
  fieldLabel,
  submitLabel,
  onSave,
  onClose,
}: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: buildTextSchema(maxLength) })),
    defaultValues: { name },
  });
  const submitForm = handleSubmit((values) => onSave(values.name).then(onClose, showErrorToast));
  return (
    <Sheet title={title} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={fieldLabel ?? t('common.name')}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={submitLabel ?? t('common.save')}
        loading={formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
