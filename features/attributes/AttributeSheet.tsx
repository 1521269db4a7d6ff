import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, FormTextField, OptionChip, Sheet, showErrorToast } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { type AttributeRead, createAttribute, deleteAttribute, updateAttribute } from '@/lib/api';
import { zAttributeType } from '@/lib/api/generated/zod.gen';
import { describeError } from '@/lib/errors';
import { ATTRIBUTE_QUERIES } from '@/lib/workspace/invalidation';

import { attributeFormSchema } from './attributeForm';
import { ChoiceEditor } from './ChoiceEditor';
import { confirmAttributeDeletion, confirmChoiceRemoval } from './usage';

/** Edits `attribute`, or creates one without it. */
export function AttributeSheet({
  attribute,
  onClose,
}: {
  attribute?: AttributeRead;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { client } = workspace;
  const [id] = useState(() => attribute?.id ?? randomUUID());
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(attributeFormSchema),
    defaultValues: {
      name: attribute?.name ?? '',
      type: attribute?.type ?? 'choice',
      choices: attribute?.choices ?? [],
      newChoice: '',
    },
  });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;

  function finishEditing(): void {
    workspace.invalidateQueries(ATTRIBUTE_QUERIES);
    onClose();
  }

  const submitForm = handleSubmit(async (body) => {
    try {
      if (attribute && !(await confirmChoiceRemoval(client, attribute, body.choices))) return;
      await (attribute
        ? updateAttribute({ client, path: { attribute_id: id }, body })
        : createAttribute({ client, body: { id, ...body } }));
      finishEditing();
    } catch (error) {
      setError('name', { message: describeError(error) });
    }
  });

  async function requestDeletion(existing: AttributeRead): Promise<void> {
    if (!(await confirmAttributeDeletion(client, existing))) return;
    await deleteAttribute({ client, path: { attribute_id: id } });
    finishEditing();
  }

  return (
    <Sheet
      title={t(attribute ? 'attributes.edit' : 'attributes.new')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('attributes.namePlaceholder')}
      />
      {!attribute && (
        <ChipGroup>
          {zAttributeType.options.map((option) => (
            <OptionChip
              key={option}
              label={t(`attributes.types.${option}`)}
              selected={option === type}
              onPress={() => setType(option)}
            />
          ))}
        </ChipGroup>
      )}
      {type === 'choice' && <ChoiceEditor control={control} />}
      <Button label={t('common.save')} loading={formState.isSubmitting} onPress={submitForm} />
      {attribute && (
        <Button
          tone="warning"
          label={t('attributes.delete')}
          onPress={() => requestDeletion(attribute).catch(showErrorToast)}
        />
      )}
    </Sheet>
  );
}
