import { t } from 'i18next';

import errorTexts from '@/locales/en/errors.json';

/** A failure with a stable `code`, which `locales/en/errors.json` maps to the user's text. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'unknown';
}

function hasText(code: string): code is keyof typeof errorTexts {
  return code in errorTexts;
}

export function describeErrorCode(code: string): string {
  return t(`errors.${hasText(code) ? code : 'unknown'}`);
}

export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
