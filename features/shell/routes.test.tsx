import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { zPermission } from '@/lib/api/generated/zod.gen';
import { renderApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

const ROUTE_TEMPLATES = readdirSync('app', { recursive: true })
  .filter((file) => /(?<!_layout|not-found)\.tsx$/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, '')}`);

it.each(ROUTE_TEMPLATES)('renders %s for an admin', async (template) => {
  const phone = await TestPhone.start();
  phone.server.organisation.permissions.push(...zPermission.options);
  const ids = { assetId: await phone.addPhoto(), folderId: phone.bin.id };

  await renderApp(
    phone.device,
    template.replace(/\[(\w+)\]/, (_match, name) => ids[name] ?? randomUUID()),
  );

  expect(screen.queryByText(/stopped working|doesn’t lead anywhere/)).toBeNull();
  expect(screen.getAllByRole('button')).not.toHaveLength(0);
});

it('keeps the tab bar in a folder', async () => {
  const phone = await TestPhone.start();

  await renderApp(phone.device, `/folders/${phone.bin.id}`);

  expect(screen.getByRole('tab', { name: /Library/, selected: true })).toBeOnTheScreen();
});

it('offers the Library for an unknown link', async () => {
  await renderApp((await TestPhone.start()).device, '/unknown');

  expect(screen.getByRole('button', { name: 'Open Library' })).toBeOnTheScreen();
});
