import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components';

import { useMembers } from './useMembers';

interface MemberFieldProps {
  label: string;
  /** The title of the null option. */
  emptyTitle: string;
  value: string | null;
  onChange(userId: string | null): void;
}

export function MemberField({ emptyTitle, ...props }: MemberFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = (useMembers().data ?? []).map(({ userId, displayName, role }) => ({
    value: userId,
    title: displayName,
    subtitle: t(`common.roles.${role}`),
  }));
  return (
    <SelectField
      icon="person-outline"
      options={[{ value: null, title: emptyTitle }, ...options]}
      {...props}
    />
  );
}
