import type { OrganisationRead } from '@/lib/api';

export interface Account {
  userId: string;
  /** Stored, so that tabs and permissions are known offline. */
  organisations: OrganisationRead[];
  orgId: string | null;
}

export interface Server {
  id: string;
  label: string;
  baseUrl: string;
  lastUsedAt: string;
  /** Null when signed out. */
  account: Account | null;
}

export interface Identity {
  /** The key of everything stored for this identity: `<server id>/<organisation id>/<user id>`. */
  scope: string;
  baseUrl: string;
  orgId: string;
  userId: string;
}

function buildScope(serverId: string, orgId: string, userId: string): string {
  return `${serverId}/${orgId}/${userId}`;
}

export function findOrganisation(server: Server | undefined): OrganisationRead | undefined {
  return server?.account?.organisations.find(({ id }) => id === server.account?.orgId);
}

/** Returns null until the user has signed in to `server` and chosen an organisation. */
export function findIdentity(server: Server | undefined): Identity | null {
  const orgId = findOrganisation(server)?.id;
  if (!server?.account || !orgId) return null;
  const { userId } = server.account;
  return { scope: buildScope(server.id, orgId, userId), baseUrl: server.baseUrl, orgId, userId };
}

/** Returns the scope of each organisation of the account that is signed in to `server`. */
export function listScopes({ id, account }: Server): string[] {
  return (
    account?.organisations.map((organisation) => buildScope(id, organisation.id, account.userId)) ??
    []
  );
}
