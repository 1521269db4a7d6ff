import { randomUUID } from 'node:crypto';

import { FolderTree } from '@/lib/library/FolderTree';
import { TestPhone } from '@/testing/TestPhone';

import { saveVersion } from './saveVersion';

let phone: TestPhone;
let original;

beforeEach(async () => {
  phone = await TestPhone.start();
  await phone.setOnline(false);
  original = phone.getAsset(await phone.addPhoto({ location: { lat: 55, lng: -4 } }));
});

async function saveEdit(asset, versions = [asset]) {
  const version = { asset, versions, jpeg: Buffer.from('edited') };
  return phone.getAsset(await saveVersion(phone.workspace, new FolderTree([]), version));
}

it('inherits the tags, location and capture time', async () => {
  const tags = { [randomUUID()]: 'High' };

  const version = await saveEdit({ ...original, tags });

  expect(version).toMatchObject({ tags, lat: 55, lng: -4, capturedAt: original.capturedAt });
});

it('numbers an edit of an older version after the newest one', async () => {
  const second = await saveEdit(original);

  const third = await saveEdit(original, [original, second]);

  expect(third).toMatchObject({ versionOf: original.id, versionNumber: 3 });
});

it('starts a new stack for an edit of a colleague’s photo', async () => {
  const version = await saveEdit({ ...original, ownerId: randomUUID() });

  expect(version).toMatchObject({ versionOf: original.id, versionNumber: 1 });
});
