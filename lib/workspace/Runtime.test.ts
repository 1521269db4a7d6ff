import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { listFolderTreeOptions } from '@/lib/api';
import { FakeLibraryServer } from '@/testing/FakeLibraryServer';
import { respondWithError } from '@/testing/FakeServer';
import { advanceTime, TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

function fetchFolders() {
  const { client, queryClient } = phone.workspace;
  return queryClient.prefetchQuery({ ...listFolderTreeOptions({ client }), staleTime: 0 });
}

function listCachedData() {
  return phone.workspace.queryClient.getQueriesData({}).flatMap(([, data]) => data ?? []);
}

it('restores the cache at a cold start without network a month later', async () => {
  await fetchFolders();
  phone.server.setReachable(false);
  jest.setSystemTime(Date.now() + 30 * 24 * 3_600_000);

  await phone.restart();

  expect(listCachedData()).toMatchObject([{ items: [{ name: 'Site' }] }]);
});

it("retains the source file of an inactive server's asset in the cleanup at launch", async () => {
  const { files } = phone.device;
  jest.spyOn(files, 'storeFile').mockRejectedValue(new Error('ENOSPC'));
  await Promise.allSettled([phone.addPhoto()]);
  const [sourceUri] = files.temporaryFiles.keys();
  await phone.signIn(new FakeLibraryServer());

  await phone.restart();

  expect(files.deleteExpiredTemporaryFiles).toHaveBeenLastCalledWith([sourceUri]);
});

it('fails to start, instead of forgetting the servers, when their list cannot be read', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('EIO'));

  await expect(phone.restart()).rejects.toThrow('"servers" cannot be read');
});

it('forgets cached data once the server refuses it', async () => {
  await fetchFolders();
  phone.server.addRoute('GET /folder-tree', () => respondWithError(403, 'not_a_member'));

  await fetchFolders();
  await phone.restart();

  expect(listCachedData()).toEqual([]);
});

it('sends queued captures after signing out and in again', async () => {
  await phone.setOnline(false);
  const assetId = await phone.addPhoto();
  await phone.workspace.auth.signOut();
  await advanceTime();
  phone.server.setReachable(true);

  await phone.signIn(phone.server);

  expect(phone.server.assets.get(assetId).uploadState).toBe('done');
});

describe('a switch to another server', () => {
  it("clears the first server's cached data", async () => {
    await fetchFolders();

    await phone.signIn(new FakeLibraryServer());
    await phone.signIn(phone.server);

    expect(listCachedData()).toEqual([]);
  });

  it('clears cached images', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

    await phone.signIn(new FakeLibraryServer());

    expect(clearDiskCache).toHaveBeenCalled();
  });

  it("drops the first server's late response", async () => {
    phone.server.delayRequests(1000);
    void fetchFolders();

    await phone.signIn(new FakeLibraryServer());
    await advanceTime(1000);

    expect(listCachedData()).toEqual([]);
  });

  it("keeps the first server's queue and sends it only there", async () => {
    const secondServer = new FakeLibraryServer();
    await phone.setOnline(false);
    const assetId = await phone.addPhoto();

    await phone.signIn(secondServer);
    phone.server.setReachable(true);
    await phone.signIn(phone.server);

    expect(secondServer.listRequests('POST', '/assets')).toEqual([]);
    expect(phone.server.assets.get(assetId).uploadState).toBe('done');
  });
});
