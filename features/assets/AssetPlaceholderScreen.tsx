import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, QueryPlaceholder, type QueryStatus, Screen } from '@/components';

/** What a route below `asset/[assetId]` shows while its asset is loading or unavailable. */
export function AssetPlaceholderScreen({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('library.title')} />
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
