import { randomUUID } from 'node:crypto';

import { listOrganisations } from '@/lib/api/generated';

import type { Login } from './logins';
import { signInToApi } from './signIn';

/** The local storage of a preview in which `login` has completed sign-in. */
export async function buildSignedInStorage(
  apiUrl: string,
  login: Login,
): Promise<{ name: string; value: string }[]> {
  const { client, tokens, orgId, userId } = await signInToApi(apiUrl, login);
  const organisations = (await listOrganisations({ client })).data.items;
  const server = {
    id: randomUUID(),
    label: 'Head office',
    baseUrl: apiUrl,
    lastUsedAt: new Date(),
    account: { userId, orgId, organisations },
  };
  return [
    {
      name: 'servers',
      value: JSON.stringify({
        version: 1,
        state: { servers: [server], activeServerId: server.id },
      }),
    },
    { name: `tokens.${server.id}`, value: JSON.stringify(tokens) },
  ];
}
