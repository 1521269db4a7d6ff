import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChoiceRow } from '@/components';
import type { Role } from '@/lib/api';
import { zRole } from '@/lib/api/generated/zod.gen';

export function RoleChoices({
  value,
  onChange,
}: {
  value: Role;
  onChange(role: Role): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="radiogroup">
      {zRole.options.map((role) => (
        <ChoiceRow
          key={role}
          title={t(`common.roles.${role}`)}
          subtitle={t(`members.roleHints.${role}`)}
          selected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Card>
  );
}
