import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextTabs } from '@/components';
import type { Storage } from '@/lib/library/types';

export function StorageTabs(props: {
  value: Storage;
  onChange(storage: Storage): void;
}): ReactNode {
  const { t } = useTranslation();
  const tabs = (['server', 'local'] as const).map((value) => ({
    value,
    label: t(`folders.storage.${value}`),
  }));
  return <TextTabs tabs={tabs} {...props} />;
}
