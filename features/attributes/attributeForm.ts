import { t } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { zAttributeType } from '@/lib/api/generated/zod.gen';
import { buildTextSchema } from '@/lib/validation';

/** Returns `choices` with `text` appended, unless it is blank or already among them. */
export function appendChoice(choices: string[], text: string): string[] {
  const choice = text.trim();
  const isKnown = choices.some((known) => known.toLowerCase() === choice.toLowerCase());
  return choice === '' || isKnown ? choices : [...choices, choice];
}

export const attributeFormSchema = z
  .object({
    name: buildTextSchema(MAX_NAME_LENGTH).regex(/^[^=]*$/, {
      error: () => t('attributes.noEqualsSign'),
    }),
    type: zAttributeType,
    choices: z.array(z.string()),
    newChoice: z.string(),
  })
  // A choice that was typed but not added yet is saved too.
  .transform(({ name, type, choices, newChoice }) => ({
    name,
    type,
    choices: type === 'choice' ? appendChoice(choices, newChoice) : [],
  }))
  .refine(({ type, choices }) => type !== 'choice' || choices.length > 0, {
    path: ['newChoice'],
    error: () => t('attributes.choiceRequired'),
  });

export type AttributeFormControl = Control<
  z.input<typeof attributeFormSchema>,
  unknown,
  z.output<typeof attributeFormSchema>
>;
