import dayjs from 'dayjs';
import { getLocales } from 'expo-localization';

import type { IconName } from '@/components';
import type { AttributeRead, AttributeType } from '@/lib/api';

export const ATTRIBUTE_ICONS: Record<AttributeType, IconName> = {
  choice: 'list-outline',
  text: 'text-outline',
  number: 'calculator-outline',
  date: 'calendar-outline',
};

function getDecimalSeparator(): string {
  return getLocales()[0].decimalSeparator ?? '.';
}

/** Returns the server's canonical form of a typed number, or null when it is not one. */
export function parseNumber(text: string, decimalSeparator = getDecimalSeparator()): string | null {
  const match = /^([+-]?)(?=.*\d)(\d{0,15})(?:([.,])(\d{0,12}))?$/.exec(
    text.trim().replace('−', '-'),
  );
  if (!match) return null;
  const [, sign, integerDigits, separator, fractionDigits = ''] = match;
  // Before three digits, the other separator probably groups thousands.
  if (fractionDigits.length === 3 && separator !== decimalSeparator) return null;
  const magnitude = `${Number(integerDigits)}.${fractionDigits}`.replace(/\.?0*$/, '');
  return sign === '-' && magnitude !== '0' ? `-${magnitude}` : magnitude;
}

export function formatTagValue(attribute: AttributeRead, value: string): string {
  if (attribute.type === 'date') return dayjs(value).format('D MMM YYYY');
  return attribute.type === 'number' ? value.replace('.', getDecimalSeparator()) : value;
}

export function formatTag(attribute: AttributeRead, value: string): string {
  return `${attribute.name}: ${formatTagValue(attribute, value)}`;
}
