import { addAsset, type NewAsset } from '@/lib/library/addAsset';
import { fromDeviceAsset } from '@/lib/library/assetFields';
import { createFolder } from '@/lib/library/folderCommands';
import type { Destination } from '@/lib/library/types';
import { getRuntime, type Runtime } from '@/lib/workspace/Runtime';

import { createFakeDevice } from './fakeDevice';
import { FakeLibraryServer } from './FakeLibraryServer';

/** Advances the fake clock and runs everything that becomes due. */
export function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function toDestination({ id, storage }): Destination {
  return { storage, folderId: id, ancestorIds: [] };
}

/** The app's real runtime on a fake device, signed in to a fake server that has one shared bin. */
export class TestPhone {
  device = createFakeDevice();
  runtime: Runtime;
  readonly server = new FakeLibraryServer();
  readonly bin = this.server.addFolder();

  static async start() {
    const phone = new TestPhone();
    phone.runtime = await getRuntime(phone.device);
    await phone.signIn(phone.server);
    return phone;
  }

  get workspace() {
    return this.runtime.store.getState().workspace;
  }

  get deviceAssets() {
    return [...this.workspace.userData.getData().assets.values()];
  }

  get outboxEntries() {
    return [...this.workspace.userData.getData().outbox.values()];
  }

  async signIn(fakeServer: FakeLibraryServer) {
    const { baseUrl, userId, organisation } = fakeServer;
    const { servers } = this.runtime;
    const server =
      servers.store.getState().servers.find((known) => known.baseUrl === baseUrl) ??
      servers.addServer({ label: 'Head office', baseUrl });
    await servers.getAuthSession(server).setTokens(fakeServer.getTokens());
    servers.updateServer(server.id, {
      account: { userId, organisations: [organisation], orgId: organisation.id },
    });
    servers.activateServer(server.id);
    await advanceTime();
  }

  /** Discards everything in memory, as when the OS kills the app. */
  async restart() {
    this.workspace.stop();
    await advanceTime(0);
    this.device = { ...this.device };
    this.runtime = await getRuntime(this.device);
    await advanceTime();
  }

  async setOnline(isOnline: boolean) {
    this.server.setReachable(isOnline);
    await this.workspace.connectivity.probeServer();
    await advanceTime();
  }

  async addLocalFolder(name: string, parentId: string | null = null) {
    const folder = { storage: 'local', visibility: 'private', name, parentId } as const;
    return { ...folder, id: await createFolder(this.workspace, folder) };
  }

  async addPhoto({
    bytes = Buffer.from('photo'),
    folder = this.bin,
    ...fields
  }: Partial<NewAsset> & { bytes?: Uint8Array; folder?: object } = {}) {
    const uri = await this.device.files.writeTemporaryFile('photo.jpg', bytes);
    const source = {
      uri,
      fileName: 'photo.jpg',
      location: null,
      locationSource: 'device',
      isCaptureTimeEstimated: false,
      ...fields,
    } as const;
    const assetId = await addAsset(this.workspace, source, toDestination(folder));
    await advanceTime(0);
    return assetId;
  }

  getAsset(assetId: string) {
    const deviceAsset = this.workspace.userData.getData().assets.get(assetId);
    return deviceAsset && fromDeviceAsset(deviceAsset);
  }

  readOriginal(assetId: string) {
    return this.device.files.readUri(
      this.workspace.deviceFiles.getOriginalUri(this.getAsset(assetId).deviceCopy),
    );
  }
}
