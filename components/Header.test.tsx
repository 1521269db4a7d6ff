import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { renderApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

it('removes the line limit of a title when it is pressed', async () => {
  const phone = await TestPhone.start();
  const { id, name } = phone.server.addFolder({ name: 'a'.repeat(MAX_NAME_LENGTH) });
  await renderApp(phone.device, `/folders/${id}`);
  const title = screen.getByRole('heading', { name });
  expect(title).toHaveProp('numberOfLines', 2);

  fireEvent.press(title);

  expect(title).toHaveProp('numberOfLines', 0);
});
