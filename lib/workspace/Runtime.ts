import { Image } from 'expo-image';
import { createStore } from 'zustand/vanilla';

import type { Device } from '@/lib/device';
import type { CameraFile } from '@/lib/device/camera';
import { recoverCapture } from '@/lib/library/recoverCapture';
import { cleanTemporaryFiles, listSourceUris } from '@/lib/library/temporaryFiles';
import { SerialQueue } from '@/lib/SerialQueue';
import { Database } from '@/lib/storage/Database';
import { clearQueryCache } from '@/lib/storage/queryCache';
import { UserDataStore } from '@/lib/storage/UserDataStore';

import { findIdentity, listScopes } from './identity';
import { openPreferences } from './preferences';
import { ServerRegistry } from './ServerRegistry';
import { Workspace } from './Workspace';

/** Keeps the workspace of the active identity running, with or without a mounted view. */
export class Runtime {
  readonly store = createStore<{ workspace: Workspace | null }>(() => ({ workspace: null }));
  private readonly switchQueue = new SerialQueue();
  /** An import can outlive its workspace, so a scope that is reopened must get the same store. */
  private readonly userDataByScope = new Map<string, UserDataStore>();

  private constructor(
    readonly device: Device,
    readonly database: Database,
    readonly servers: ServerRegistry,
  ) {}

  static async start(device: Device): Promise<Runtime> {
    const [database, servers] = await Promise.all([
      device.openSqlite().then(Database.open),
      ServerRegistry.open(device.secureStore),
    ]);
    // A failed cleanup is repeated at the next launch.
    void Promise.allSettled([cleanTemporaryFiles(database, device.files)]);
    const runtime = new Runtime(device, database, servers);
    await runtime.updateWorkspace();
    servers.store.subscribe(() => void runtime.updateWorkspace());
    servers.store.subscribe((current, previous) => {
      const scopes = current.servers.flatMap(listScopes);
      const closedScopes = previous.servers
        .flatMap(listScopes)
        .filter((scope) => !scopes.includes(scope));
      void Promise.allSettled(closedScopes.map((scope) => runtime.cancelReminders(scope)));
    });
    return runtime;
  }

  /** Resolves when the workspace matches the active server's account and organisation. */
  updateWorkspace(): Promise<void> {
    return this.switchQueue.runTask(() => this.switchWorkspace());
  }

  /** Sends what can be sent now. The OS calls this while the app is in the background. */
  async flushOutbox(): Promise<void> {
    const { workspace } = this.store.getState();
    await workspace?.connectivity.probeServer();
    await workspace?.outbox.waitUntilIdle();
  }

  /**
   * Adds the captures that an earlier launch did not store to the active workspace. A file that
   * cannot be added stays where it is, for the next launch.
   */
  async recoverCaptures(cameraFiles: CameraFile[]): Promise<void> {
    const { workspace } = this.store.getState();
    if (!workspace) return;
    const sourceUris = await listSourceUris(this.database);
    for (const file of cameraFiles.filter(({ uri }) => !sourceUris.includes(uri))) {
      const [result] = await Promise.allSettled([recoverCapture(workspace, file)]);
      if (result.status === 'fulfilled') workspace.lastRecoveredAssetId.setState(result.value);
    }
  }

  /** A reminder shows its session's title. The choices stay stored for the next sign-in. */
  private async cancelReminders(scope: string): Promise<void> {
    const preferences = await openPreferences(scope);
    for (const sessionId of preferences.getState().remindedSessionIds) {
      await this.device.reminders.cancelReminder(sessionId);
    }
  }

  private async switchWorkspace(): Promise<void> {
    const server = this.servers.getActiveServer();
    const identity = findIdentity(server);
    const previous = this.store.getState().workspace;
    if (previous?.scope === identity?.scope) return;

    if (previous) {
      previous.stop();
      this.store.setState({ workspace: null });
      await Promise.allSettled([
        clearQueryCache(this.database),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
      ]);
    }
    if (!server || !identity) return;

    const { scope } = identity;
    const userData =
      this.userDataByScope.get(scope) ?? (await UserDataStore.open(this.database, scope));
    this.userDataByScope.set(scope, userData);
    const preferences = await openPreferences(scope);
    const workspace = new Workspace(
      identity,
      this.device,
      this.servers.getAuthSession(server),
      userData,
      preferences,
    );
    await workspace.start(this.database);
    this.store.setState({ workspace });
  }
}

const runtimesByDevice = new WeakMap<Device, Promise<Runtime>>();

/** Returns the runtime that the views and the background task share. A failed start is retried. */
export function getRuntime(device: Device): Promise<Runtime> {
  const runtime = runtimesByDevice.get(device) ?? Runtime.start(device);
  runtimesByDevice.set(device, runtime);
  runtime.catch(() => runtimesByDevice.delete(device));
  return runtime;
}
