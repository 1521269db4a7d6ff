import { t } from 'i18next';
import { z } from 'zod';

/** A required text field. Surrounding spaces are dropped. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, { error: () => t('common.required') })
    .max(maxLength, { error: () => t('common.tooLong', { maxLength }) });
}
