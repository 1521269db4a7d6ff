import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '@/testing/fakeDevice';
import { FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

async function addServer(address) {
  await renderApp(createFakeDevice());
  await pressButton('Add server');
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  await pressButton('Connect');
}

it('is empty at first launch and offers Add server', async () => {
  await renderApp(createFakeDevice());

  expect(screen.getByText('No servers yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add server' })).toBeEnabled();
});

it('leads to sign-in after a server is added', async () => {
  await addServer(new FakeServer().baseUrl);

  expect(screen.getByRole('button', { name: 'Sign in with SSO' })).toBeOnTheScreen();
});

it('reports an unreachable server', async () => {
  await addServer('unreachable.test');

  expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
});

it('reports an address that serves another product', async () => {
  const server = new FakeServer();
  server.addRoute('GET /health', () => ({ status: 200, body: '<html>' }));

  await addServer(server.baseUrl);

  expect(screen.getByText('There is no Fieldroom server at this address.')).toBeOnTheScreen();
});

it('deletes the chat drafts of a removed server', async () => {
  const phone = await TestPhone.start();
  const { preferences, scope } = phone.workspace;
  preferences.setState({ draftsByChannelId: { channel: 'The gate code is 4711' } });
  await renderApp(phone.device, '/servers');

  await pressButton('Remove');
  await pressButton('Remove');

  expect(screen.getByText('No servers yet')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(`preferences/${scope}`)).toBeNull();
});

it('counts the unsent items before a server is removed', async () => {
  const phone = await TestPhone.start();
  await phone.setOnline(false);
  await phone.addPhoto();
  await phone.addPhoto();
  await renderApp(phone.device, '/servers');

  await pressButton('Remove');

  expect(screen.getByText(/^2 local or unsent items/)).toBeOnTheScreen();
  // The dialog's store is global, so an open dialog would reach the next test.
  await pressButton('Cancel');
});
