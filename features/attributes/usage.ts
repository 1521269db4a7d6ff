import { t } from 'i18next';

import { confirmAction } from '@/components';
import {
  type AttributeRead,
  type AttributeUsage,
  type Client,
  listAttributeUsage,
} from '@/lib/api';

/** Counts the tags of an attribute, or only those of the given choices. */
export function countTags(
  usage: AttributeUsage[],
  attributeId: string,
  choices?: string[],
): number {
  return usage
    .filter(
      (row) => row.attributeId === attributeId && (!choices || choices.includes(row.choice ?? '')),
    )
    .reduce((sum, row) => sum + row.tagCount, 0);
}

export async function confirmAttributeDeletion(
  client: Client,
  { id, name }: AttributeRead,
): Promise<boolean> {
  const { data } = await listAttributeUsage({ client });
  return confirmTagLoss(name, countTags(data.items, id));
}

/** Asks only when a choice that is missing from `keptChoices` is in use. */
export async function confirmChoiceRemoval(
  client: Client,
  attribute: AttributeRead,
  keptChoices: string[],
): Promise<boolean> {
  const removedChoices = attribute.choices.filter((choice) => !keptChoices.includes(choice));
  if (removedChoices.length === 0) return true;
  const { data } = await listAttributeUsage({ client });
  const count = countTags(data.items, attribute.id, removedChoices);
  return count === 0 || confirmTagLoss(removedChoices.join(', '), count);
}

function confirmTagLoss(name: string, count: number): Promise<boolean> {
  return confirmAction({
    title: t('attributes.deleteTitle', { name }),
    message: t('attributes.deleteMessage', { count }),
    confirmLabel: t('common.delete'),
    destructive: true,
  });
}
