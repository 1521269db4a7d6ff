import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, FormTextField, IconButton, ListRow } from '@/components';
import { MAX_NAME_LENGTH } from '@/constants/limits';

import { appendChoice, type AttributeFormControl } from './attributeForm';

export function ChoiceEditor({ control }: { control: AttributeFormControl }): ReactNode {
  const { t } = useTranslation();
  const { value: choices, onChange: setChoices } = useController({
    control,
    name: 'choices',
  }).field;
  const { value: newChoice, onChange: setNewChoice } = useController({
    control,
    name: 'newChoice',
  }).field;

  function addChoice(): void {
    setChoices(appendChoice(choices, newChoice));
    setNewChoice('');
  }

  function renderActions(choice: string, index: number): ReactNode {
    const otherChoices = choices.filter((other) => other !== choice);
    return (
      <>
        <IconButton
          icon="arrow-up"
          label={t('attributes.moveUp', { choice })}
          disabled={index === 0}
          onPress={() =>
            setChoices([
              ...otherChoices.slice(0, index - 1),
              choice,
              ...otherChoices.slice(index - 1),
            ])
          }
        />
        <IconButton
          icon="trash-outline"
          tone="warning"
          label={t('attributes.removeChoice', { choice })}
          onPress={() => setChoices(otherChoices)}
        />
      </>
    );
  }

  return (
    <>
      {choices.length > 0 && (
        <Card>
          {choices.map((choice, index) => (
            <ListRow key={choice} title={choice} trailing={renderActions(choice, index)} />
          ))}
        </Card>
      )}
      <FormTextField
        control={control}
        name="newChoice"
        label={t('attributes.newChoice')}
        hint={t('attributes.choiceOrderHint')}
        maxLength={MAX_NAME_LENGTH}
        submitBehavior="submit"
        onSubmitEditing={addChoice}
      />
      <Button pill tone="tonal" icon="add" label={t('attributes.addChoice')} onPress={addChoice} />
    </>
  );
}
