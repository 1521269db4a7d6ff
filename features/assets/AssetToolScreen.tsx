import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AlwaysDark, Screen } from '@/components';
import type { LibraryAsset } from '@/lib/library/types';

import { AssetPlaceholderScreen } from './AssetPlaceholderScreen';
import { useRouteAsset } from './useAsset';

/** The dark screen of a tool that works on the route's asset. */
export function AssetToolScreen({
  children,
}: {
  children(asset: LibraryAsset): ReactNode;
}): ReactNode {
  const { asset, query } = useRouteAsset();
  return (
    <AlwaysDark>
      {/* A drag that starts at the edge of the screen belongs to the tool. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {asset ? <Screen>{children(asset)}</Screen> : <AssetPlaceholderScreen query={query} />}
    </AlwaysDark>
  );
}
