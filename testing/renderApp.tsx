import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { AppProviders } from '@/features/shell';
import type { Device } from '@/lib/device';

import { advanceTime } from './TestPhone';

/** Lets requests, timers and renders finish. */
export async function settleApp(durationMs = 500) {
  await act(() => advanceTime(durationMs));
  await act(() => advanceTime());
}

/** Renders the real routes and providers at `path`. */
export async function renderApp(device: Device, path = '/') {
  // sql.js compiles its WebAssembly in real time, which the fake clock does not advance.
  await device.openSqlite();
  render(
    <AppProviders device={device}>
      <ExpoRoot context={getMockContext('app')} location={path} />
    </AppProviders>,
  );
  await settleApp();
}

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settleApp();
}
