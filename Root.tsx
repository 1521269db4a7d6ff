import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/features/shell';
import type { Device } from '@/lib/device';

const routes = require.context('./app');

export function Root({ device }: { device: Device }): ReactNode {
  return (
    <AppProviders device={device}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
