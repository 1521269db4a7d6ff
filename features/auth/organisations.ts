import { useQuery } from '@tanstack/react-query';

import { useRuntime, useServerEvent, useWorkspace } from '@/features/workspace';
import { listOrganisations, listOrganisationsQueryKey, type OrganisationRead } from '@/lib/api';
import { createApiClient } from '@/lib/api/client';
import type { Server } from '@/lib/workspace/identity';
import type { ServerRegistry } from '@/lib/workspace/ServerRegistry';

export async function fetchOrganisations(
  servers: ServerRegistry,
  server: Server,
): Promise<OrganisationRead[]> {
  const client = createApiClient(server.baseUrl, (send) =>
    servers
      .getAuthSession(server)
      .sendWithToken((token) => send({ Authorization: `Bearer ${token}` })),
  );
  const { data } = await listOrganisations({ client });
  return data.items;
}

/** Updates the stored organisations and roles of the active server's account. */
export async function refreshOrganisations(servers: ServerRegistry): Promise<OrganisationRead[]> {
  const server = servers.getActiveServer();
  if (!server?.account) return [];
  const organisations = await fetchOrganisations(servers, server);
  servers.updateAccount(server.id, { organisations });
  return organisations;
}

/** Applies a role change or a removal without a new sign-in. */
export function useOrganisationSync(): void {
  const { servers } = useRuntime();
  const { client } = useWorkspace();
  const { refetch } = useQuery({
    queryKey: listOrganisationsQueryKey({ client }),
    queryFn: () => refreshOrganisations(servers),
    meta: { persist: false },
  });
  useServerEvent((event) => {
    if (event.type === 'error' && event.code === 'not_a_member') void refetch();
  });
}
