import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { getOrCreateLocalBin } from '@/lib/library/recovery';
import { respondWithPage } from '@/testing/FakeServer';
import { pressButton, renderApp, settleApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

const RIDGE = { lat: 55.68, lng: -4.28 };

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

async function openMap() {
  await renderApp(phone.device, '/map');
  await settleApp();
}

function addSharingMember(streamId = null) {
  const userId = randomUUID();
  const orgId = phone.server.organisation.id;
  const member = { userId, orgId, displayName: 'Anika Nair', role: 'analyst', shareLocation: true };
  const position = { userId, streamId, ...RIDGE, accuracyM: 5, at: new Date().toISOString() };
  phone.server.addRoute('GET /members', () => respondWithPage([member]));
  phone.server.addRoute('GET /locations', () => respondWithPage([position]));
}

function addServerAsset() {
  const asset = phone.server.addAsset({ ...RIDGE, folderId: phone.bin.id, title: 'Culvert' });
  phone.server.addRoute('GET /map/assets', () => respondWithPage([asset]));
}

it('shows a local asset', async () => {
  const id = await phone.workspace.userData.runTransaction(getOrCreateLocalBin);
  await phone.addPhoto({ title: 'Gate', location: RIDGE, folder: { id, storage: 'local' } });

  await openMap();

  expect(screen.getByRole('button', { name: 'Gate' })).toBeOnTheScreen();
});

it('marks a streaming member as live', async () => {
  addSharingMember(randomUUID());

  await openMap();

  expect(screen.getByText('LIVE')).toBeOnTheScreen();
});

it('opens a streaming member’s profile, with Watch, from the marker', async () => {
  addSharingMember(randomUUID());
  await openMap();

  await pressButton(/^Anika Nair on the map/);

  expect(screen.getByText('Last shared position')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Watch' })).toBeOnTheScreen();
});

it.each([
  { ageMinutes: 1, expectedLabels: ['Anika Nair on the map, Updated 1 min ago'] },
  { ageMinutes: 5, expectedLabels: [] },
])('ages a marker after $ageMinutes min without a ping', async ({ ageMinutes, expectedLabels }) => {
  addSharingMember();
  await openMap();

  jest.setSystemTime(Date.now() + ageMinutes * 60_000);
  await settleApp(5000);

  const markers = screen.queryAllByLabelText(/on the map/);
  expect(markers.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
});

it('shows cached markers and the banner offline after a restart', async () => {
  addServerAsset();
  await openMap();
  await act(() => phone.setOnline(false));
  screen.unmount();
  await phone.restart();

  await openMap();

  expect(screen.getByRole('button', { name: 'Culvert' })).toBeOnTheScreen();
  expect(screen.getByText('Offline – showing cached data')).toBeOnTheScreen();
});

it('shows markers when it is first opened offline', async () => {
  addServerAsset();
  await renderApp(phone.device);
  await act(() => phone.setOnline(false));

  fireEvent.press(screen.getByRole('tab', { name: /Map/ }));
  await settleApp();

  expect(screen.getByRole('button', { name: 'Culvert' })).toBeOnTheScreen();
});

it('lists people and assets when the build has no map', async () => {
  phone.device.map = { isAvailable: false, MapView: null, Marker: null };
  addSharingMember();
  addServerAsset();

  await openMap();

  expect(screen.getByText('Anika Nair')).toBeOnTheScreen();
  expect(screen.getByText('Culvert')).toBeOnTheScreen();
});
