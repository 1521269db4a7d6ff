import { t } from 'i18next';
import type { ReactNode } from 'react';

import { Avatar } from '@/components';
import type { MemberRead } from '@/lib/api';

export function getMemberRowProps({ displayName, role }: MemberRead): {
  title: string;
  subtitle: string;
  leading: ReactNode;
} {
  return {
    title: displayName,
    subtitle: t(`common.roles.${role}`),
    leading: <Avatar name={displayName} />,
  };
}
