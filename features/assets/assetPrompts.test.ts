import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

it('asks before deleting an uploaded original whose edit is not uploaded', async () => {
  const phone = await TestPhone.start();
  const originalId = await phone.addPhoto();
  await phone.setOnline(false);
  await phone.addPhoto({ version: { versionOf: originalId, versionNumber: 2 } });
  await renderApp(phone.device, `/asset/${originalId}`);

  await pressButton('Delete');

  expect(screen.getByText(/^This phone holds the only copy\./)).toBeOnTheScreen();
});
