import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Section } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { listActivityOptions } from '@/lib/api';
import { formatDateTime } from '@/lib/format';

import { describeEntry } from './entries';

const MAX_ENTRIES = 20;

export function AssetHistorySection({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const { data } = useQuery(
    listActivityOptions({ client, query: { targetId: assetId, limit: MAX_ENTRIES } }),
  );
  if (!data?.items.length) return null;
  return (
    <Section title={t('activity.history')}>
      {data.items.map((entry) => (
        <ListRow
          key={entry.id}
          title={describeEntry(entry)}
          titleLineCount={4}
          subtitle={formatDateTime(entry.at)}
          leading={<Avatar name={entry.userName} size={32} />}
        />
      ))}
    </Section>
  );
}
