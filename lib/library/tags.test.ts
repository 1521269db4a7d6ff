import { randomUUID } from 'node:crypto';

import { respondWithError, respondWithJson } from '@/testing/FakeServer';
import { advanceTime, TestPhone, toDestination } from '@/testing/TestPhone';

import { moveAssets } from './assetCommands';
import { tagAssets } from './tags';

const attributeId = randomUUID();

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
  phone.server.addRoute('PUT /assets/:id/tags/:attributeId', ({ body }, assetId) =>
    respondWithJson({ assetId, attributeId, ...body }),
  );
});

it('sends the tags of a local asset when it moves to the server', async () => {
  const assetId = await phone.addPhoto({ folder: await phone.addLocalFolder('Drafts') });
  await tagAssets(phone.workspace, [phone.getAsset(assetId)], attributeId, 'High');

  await moveAssets(phone.workspace, [phone.getAsset(assetId)], toDestination(phone.bin));
  await advanceTime();

  expect(phone.server.listRequests('PUT', attributeId)).toMatchObject([
    { body: { value: 'High' } },
  ]);
});

it('sends a tag that was set offline after a restart', async () => {
  await phone.setOnline(false);
  await tagAssets(phone.workspace, [phone.getAsset(await phone.addPhoto())], attributeId, 'High');

  await phone.restart();
  await phone.setOnline(true);

  expect(phone.server.listRequests('PUT', attributeId)).toHaveLength(1);
});

it('drops a queued tag whose attribute was deleted', async () => {
  phone.server.addRoute('PUT /assets/:id/tags/:attributeId', () =>
    respondWithError(404, 'attribute_not_found'),
  );

  await tagAssets(phone.workspace, [phone.getAsset(await phone.addPhoto())], attributeId, 'High');
  await advanceTime();

  expect(phone.outboxEntries).toEqual([]);
});
