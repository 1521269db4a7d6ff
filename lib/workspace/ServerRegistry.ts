import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand/vanilla';

import { AuthSession } from '@/lib/api/AuthSession';
import type { SecureStore } from '@/lib/device/secureStore';
import { openPersistedStore } from '@/lib/storage/persistedStore';

import type { Account, Server } from './identity';

interface ServerList {
  servers: Server[];
  activeServerId: string | null;
}

export function selectActiveServer({ servers, activeServerId }: ServerList): Server | undefined {
  return servers.find(({ id }) => id === activeServerId);
}

/** The servers on this phone. Each keeps its own sign-in. */
export class ServerRegistry {
  private readonly authSessions = new Map<string, AuthSession>();

  private constructor(
    readonly store: StoreApi<ServerList>,
    private readonly secureStore: SecureStore,
  ) {}

  static async open(secureStore: SecureStore): Promise<ServerRegistry> {
    const store = await openPersistedStore<ServerList>('servers', {
      servers: [],
      activeServerId: null,
    });
    return new ServerRegistry(store, secureStore);
  }

  getActiveServer(): Server | undefined {
    return selectActiveServer(this.store.getState());
  }

  findServer(serverId: string): Server | undefined {
    return this.store.getState().servers.find(({ id }) => id === serverId);
  }

  getAuthSession(server: Server): AuthSession {
    const session =
      this.authSessions.get(server.id) ??
      new AuthSession({
        server,
        secureStore: this.secureStore,
        onSignedOut: () => this.updateServer(server.id, { account: null }),
      });
    this.authSessions.set(server.id, session);
    return session;
  }

  /** Adds a server and makes it the active one. */
  addServer(fields: Pick<Server, 'label' | 'baseUrl'>): Server {
    const server = {
      ...fields,
      id: randomUUID(),
      lastUsedAt: new Date().toISOString(),
      account: null,
    };
    this.store.setState(({ servers }) => ({
      servers: [...servers, server],
      activeServerId: server.id,
    }));
    return server;
  }

  activateServer(serverId: string): void {
    this.updateServer(serverId, { lastUsedAt: new Date().toISOString() });
    this.store.setState({ activeServerId: serverId });
  }

  updateServer(serverId: string, changes: Partial<Server>): void {
    this.store.setState(({ servers }) => ({
      servers: servers.map((server) =>
        server.id === serverId ? { ...server, ...changes } : server,
      ),
    }));
  }

  updateAccount(serverId: string, changes: Partial<Account>): void {
    const account = this.findServer(serverId)?.account;
    if (account) this.updateServer(serverId, { account: { ...account, ...changes } });
  }

  async removeServer(server: Server): Promise<void> {
    await this.getAuthSession(server).signOut();
    this.store.setState(({ servers }) => ({
      servers: servers.filter(({ id }) => id !== server.id),
    }));
  }
}
