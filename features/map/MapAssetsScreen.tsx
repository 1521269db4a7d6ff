import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Header, Screen } from '@/components';
import { AssetGrid } from '@/features/assets';
import { OfflineBanner } from '@/features/workspace';
import { formatCoordinates } from '@/lib/format';

import { KINDS_BY_FILTER, MAP_FILTERS } from './filters';
import { NoLocatedAssetsState } from './NoLocatedAssetsState';
import { useMapAssets } from './useMapAssets';

const paramsSchema = z.object({
  west: z.coerce.number(),
  south: z.coerce.number(),
  east: z.coerce.number(),
  north: z.coerce.number(),
  filter: z.enum(MAP_FILTERS),
});

function ColocatedAssets({ filter, ...bounds }: z.infer<typeof paramsSchema>): ReactNode {
  const { t } = useTranslation();
  const list = useMapAssets(bounds, KINDS_BY_FILTER[filter]);
  return (
    <Screen>
      <Header
        title={t('map.atThisLocation')}
        subtitle={formatCoordinates({ lat: bounds.south, lng: bounds.west })}
      />
      <OfflineBanner />
      <AssetGrid list={list} isGroupedByDay emptyState={<NoLocatedAssetsState />} />
    </Screen>
  );
}

/** Lists the assets of a marker that zooming in cannot separate. */
export function MapAssetsScreen(): ReactNode {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  return params ? <ColocatedAssets {...params} /> : <Redirect href="/map" />;
}
