import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';

import { discardEntry } from '@/lib/library/recovery';
import { respondWithError } from '@/testing/FakeServer';
import { pressButton, renderApp, settleApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

it('makes a later capture local when a refused move below a private folder is discarded', async () => {
  const phone = await TestPhone.start();
  phone.server.addFolder({ name: 'Drafts', visibility: 'private' });
  phone.server.addRoute('PATCH /folders/:id', () =>
    respondWithError(403, 'folder_has_foreign_items'),
  );
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, selectOption) => selectOption(options.indexOf('Move')));
  await renderApp(phone.device, '/folders');
  fireEvent(screen.getAllByRole('button', { name: /Site/ }).at(-1), 'longPress');
  await settleApp();
  await pressButton(/Drafts/);
  await pressButton('Make private');
  const assetId = await act(() => phone.addPhoto());

  await act(() => discardEntry(phone.workspace, phone.outboxEntries[0]));
  await settleApp();

  expect(phone.getAsset(assetId).storage).toBe('local');
});
