import { onlineManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Client, ServerEvent } from '@/lib/api';
import type { AuthSession } from '@/lib/api/AuthSession';
import { type Authorize, createApiClient } from '@/lib/api/client';
import { Connectivity } from '@/lib/api/Connectivity';
import { hasStatus, NetworkError } from '@/lib/api/errors';
import { EventSocket } from '@/lib/api/EventSocket';
import type { Device } from '@/lib/device';
import { DeviceFiles } from '@/lib/library/DeviceFiles';
import type { Database } from '@/lib/storage/Database';
import { persistQueryCache, restoreQueryCache } from '@/lib/storage/queryCache';
import type { UserDataStore } from '@/lib/storage/UserDataStore';
import { Outbox } from '@/lib/sync/Outbox';
import { Uploader } from '@/lib/sync/Uploader';

import type { Identity } from './identity';
import { QUERIES_BY_EVENT } from './invalidation';
import type { Preferences } from './preferences';
import { createQueryClient } from './queryClient';
import { QueryInvalidator, type QueryName, refetchQueries } from './QueryInvalidator';

/**
 * The services of one user in one organisation on one server. A switch creates a new workspace,
 * so a late response or a queued write can never reach another identity.
 */
export class Workspace {
  readonly scope: string;
  readonly baseUrl: string;
  readonly orgId: string;
  readonly userId: string;
  readonly client: Client;
  readonly connectivity: Connectivity;
  readonly socket: EventSocket;
  readonly deviceFiles: DeviceFiles;
  readonly uploader: Uploader;
  readonly outbox: Outbox;
  readonly queryClient = createQueryClient();
  /** Set when a capture that an earlier launch did not store has become a local asset. */
  readonly lastRecoveredAssetId = createStore<string | null>(() => null);
  private readonly invalidator = new QueryInvalidator(this.queryClient);
  private cleanups: (() => void)[] = [];

  constructor(
    { scope, baseUrl, orgId, userId }: Identity,
    readonly device: Device,
    readonly auth: AuthSession,
    readonly userData: UserDataStore,
    readonly preferences: StoreApi<Preferences>,
  ) {
    this.scope = scope;
    this.baseUrl = baseUrl;
    this.orgId = orgId;
    this.userId = userId;
    this.client = createApiClient(baseUrl, this.authorize);
    this.connectivity = new Connectivity(baseUrl, device.network);
    this.socket = new EventSocket({
      baseUrl,
      orgId,
      auth,
      network: device.network,
      onDisconnected: () => void this.connectivity.probeServer(),
    });
    this.deviceFiles = new DeviceFiles(device, userData);
    this.uploader = new Uploader({
      baseUrl,
      device,
      client: this.client,
      authorize: this.authorize,
    });
    this.outbox = new Outbox({
      services: {
        client: this.client,
        deviceFiles: this.deviceFiles,
        uploader: this.uploader,
        userData,
      },
      connectivity: this.connectivity,
      preferences,
      invalidateQueries: (names) => this.invalidateQueries(names),
    });
  }

  readonly authorize: Authorize = async (send) => {
    try {
      return await this.auth.sendWithToken((accessToken) => send(this.buildHeaders(accessToken)));
    } catch (error) {
      if (error instanceof NetworkError || hasStatus(error, 502, 503, 504)) {
        void this.connectivity.probeServer();
      }
      throw error;
    }
  };

  buildHeaders(accessToken: string): Record<string, string> {
    return { Authorization: `Bearer ${accessToken}`, 'X-Org-Id': this.orgId };
  }

  invalidateQueries(names: QueryName[]): void {
    this.invalidator.invalidateQueries(names);
  }

  async start(database: Database): Promise<void> {
    // Responses cached by another release may lack fields that this one reads.
    const cacheScope = `${this.scope}@${Constants.expoConfig?.version}`;
    await restoreQueryCache(database, cacheScope, this.queryClient);
    onlineManager.setOnline(true);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void this.connectivity.probeServer();
      this.socket.checkConnection();
    });
    this.cleanups = [
      () => appStateSubscription.remove(),
      persistQueryCache(database, cacheScope, this.queryClient),
      this.socket.subscribe((event) => this.handleEvent(event)),
      this.device.network.watchState(() => this.socket.checkConnection()),
      this.connectivity.store.subscribe(({ isOnline }, previous) => {
        onlineManager.setOnline(isOnline);
        if (isOnline && !previous.isOnline) this.socket.checkConnection();
      }),
    ];
    void this.deviceFiles.resumeInterruptedWork();
    for (const service of [this.connectivity, this.socket, this.outbox]) service.start();
  }

  stop(): void {
    for (const cleanup of this.cleanups) cleanup();
    for (const service of [this.connectivity, this.socket, this.outbox]) service.stop();
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'ready') void refetchQueries(this.queryClient);
    else this.invalidateQueries(QUERIES_BY_EVENT[event.type] ?? []);
  }
}
