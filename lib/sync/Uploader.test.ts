import { KIB, MIB } from '@/constants/limits';
import { dropConnection } from '@/testing/FakeServer';
import { TestPhone } from '@/testing/TestPhone';

import { MAX_CHUNK_BYTES } from './ChunkSizer';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

function listChunks() {
  return phone.server
    .listRequests('POST', '/upload')
    .map(({ body }) => ({ offset: Number(body.offset), length: body.chunk.length }));
}

it.each([413, 502])(
  'completes at once behind a proxy that answers %i in HTML above 1 MB',
  async (status) => {
    phone.server.intercept = async (request, forward) =>
      request.body?.chunk?.length > 1e6 ? { status, body: '<html>' } : forward();
    const bytes = Buffer.alloc(4 * MIB, 'pattern');

    const assetId = await phone.addPhoto({ bytes });

    expect(phone.server.files.get(assetId).equals(bytes)).toBe(true);
  },
);

it('doubles the chunk size on a fast link', async () => {
  await phone.addPhoto({ bytes: Buffer.alloc(3.5 * MIB) });

  expect(listChunks().map(({ length }) => length)).toEqual([512 * KIB, MIB, 2 * MIB]);
});

it('halves the chunk size after a chunk gets no response', async () => {
  phone.server.intercept = async (request, forward) =>
    request.body?.chunk && listChunks().length === 1 ? dropConnection() : forward();

  await phone.addPhoto({ bytes: Buffer.alloc(MIB) });

  expect(listChunks()[1]).toEqual({ offset: 0, length: 256 * KIB });
});

it('reads a large file one bounded chunk at a time', async () => {
  const readRange = jest.spyOn(phone.device.files, 'readRange');
  const unsentReadCounts = [];
  phone.server.intercept = (_request, forward) => {
    unsentReadCounts.push(readRange.mock.calls.length - listChunks().length);
    return forward();
  };

  await phone.addPhoto({ fileName: 'video.mp4', bytes: Buffer.alloc(48 * MIB) });

  expect(Math.max(...readRange.mock.calls.map(([, , length]) => length))).toBe(MAX_CHUNK_BYTES);
  expect(Math.max(...unsentReadCounts)).toBe(0);
});

it("resumes from the server's offset after a restart", async () => {
  phone.server.intercept = (request, forward) =>
    Number(request.body?.offset) > 0 ? new Promise(() => {}) : forward();
  await phone.addPhoto({ bytes: Buffer.alloc(MIB) });
  phone.server.setReachable(true);
  phone.server.requests.length = 0;

  await phone.restart();

  expect(listChunks()).toEqual([{ offset: 512 * KIB, length: 512 * KIB }]);
});

it('reports progress until the asset is marked as uploaded', async () => {
  let uploadedAt;
  phone.workspace.uploader.progress.subscribe((progress) => {
    const [[assetId, uploadedBytes]] = Object.entries(progress);
    if (uploadedBytes === undefined) uploadedAt = phone.getAsset(assetId).deviceCopy.uploadedAt;
  });

  await phone.addPhoto();

  expect(uploadedAt).toEqual(expect.any(Number));
});
