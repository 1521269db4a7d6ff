import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { WorkspaceContext } from '@/features/workspace';
import { setAppState } from '@/testing/appState';
import { addFakeRoom } from '@/testing/fakeRoom';
import { respondWithError, respondWithJson } from '@/testing/FakeServer';
import { deniedPermissions } from '@/testing/permissions';
import { settleApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

import { ShareLocationRow, useSharedLocationPings, useStreamLocationPings } from '.';

const FIX_INTERVAL_MS = 2000;

let phone: TestPhone;
let member;

beforeEach(async () => {
  phone = await TestPhone.start();
  const { userId, organisation } = phone.server;
  member = {
    userId,
    orgId: organisation.id,
    displayName: 'Freya',
    role: 'field',
    shareLocation: true,
  };
  phone.server.addRoute('GET /me', () => respondWithJson(member));
  phone.server.addRoute('PATCH /me', ({ body }) => respondWithJson(Object.assign(member, body)));
});

function SharingHost({ streamId }) {
  useSharedLocationPings();
  useStreamLocationPings(streamId);
  return <ShareLocationRow />;
}

async function renderSharing(streamId = null) {
  render(
    <WorkspaceContext value={phone.workspace}>
      <QueryClientProvider client={phone.workspace.queryClient}>
        <SharingHost streamId={streamId} />
      </QueryClientProvider>
    </WorkspaceContext>,
  );
  await settleApp();
}

async function emitFixes(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FIX_INTERVAL_MS) {
    phone.device.location.emitPosition({ lat: 55, lng: -4 });
    await settleApp(FIX_INTERVAL_MS);
  }
}

async function toggleSharing() {
  fireEvent.press(screen.getByRole('switch', { name: 'Share my location' }));
  await settleApp();
}

function listSocketPings() {
  return phone.server.sockets
    .flatMap(({ sentEvents }) => sentEvents)
    .filter(({ type }) => type === 'location.ping');
}

it('pings every 10 s once sharing is switched on', async () => {
  member.shareLocation = false;
  await renderSharing();
  await emitFixes(10_000);

  await toggleSharing();
  await emitFixes(30_000);

  expect(listSocketPings()).toMatchObject(Array(3).fill({ lat: 55, lng: -4, accuracyM: 4 }));
});

it('stops sharing pings in the background', async () => {
  await renderSharing();

  await setAppState('background');
  await emitFixes(20_000);

  expect(listSocketPings()).toEqual([]);
});

describe('sharing that is switched off offline', () => {
  beforeEach(async () => {
    await renderSharing();
    await act(() => phone.setOnline(false));
    await toggleSharing();
  });

  it('stops the pings at once', async () => {
    await emitFixes(10_000);

    expect(listSocketPings()).toEqual([]);
  });

  it('is switched off on the server once the phone is online', async () => {
    await act(() => phone.setOnline(true));

    expect(member.shareLocation).toBe(false);
  });
});

it('sends no sharing pings during a stream', async () => {
  await renderSharing('stream-1');

  await emitFixes(10_000);

  expect(listSocketPings()).toEqual([]);
});

it.each(['active', 'background'])(
  'sends a stream’s pings over HTTP in the %s app state',
  async (state) => {
    await renderSharing('stream-1');

    await setAppState(state);
    await emitFixes(20_000);

    expect(phone.server.listRequests('POST', '/locations')).toMatchObject(
      Array(2).fill({ body: { streamId: 'stream-1' } }),
    );
  },
);

it.each([
  ['stops', 'has ended', new Date().toISOString(), 0],
  ['continues', 'is running', null, 1],
])(
  '%s watching the position after a refused ping of a stream that %s',
  async (_action, _state, endedAt, expectedListenerCount) => {
    const stream = addFakeRoom(phone.server).addStream({ endedAt });
    phone.server.addRoute('POST /locations', () => respondWithError(403, 'location_not_shared'));
    await renderSharing(stream.id);

    await emitFixes(FIX_INTERVAL_MS);

    expect(phone.device.location.listeners.size).toBe(expectedListenerCount);
  },
);

it('disables the switch with a hint when the permission is denied', async () => {
  deniedPermissions.add('location');

  await renderSharing();

  expect(screen.getByRole('switch', { checked: false })).toBeDisabled();
  expect(screen.getByText('Location access is off')).toBeOnTheScreen();
});
