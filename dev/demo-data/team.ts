import { randomUUID } from 'node:crypto';

import { createInvitation } from '@/lib/api/generated';

import type { Backend } from '../backend/backend';
import { getEmail, type Login, TEST_LOGINS } from '../identity/logins';
import { type ApiMember, MAIN_ORGANISATION, signInToApi } from '../identity/signIn';

const SECOND_ORGANISATION = 'Harbour Rescue';

type MemberLogin = Exclude<Login, 'nonmember'>;

/** The members of Northfield Energy, and `admin` again as a member of Harbour Rescue. */
export type Team = Record<MemberLogin | 'harbourAdmin', ApiMember>;

export async function loadTeam({ apiUrl, runCli }: Backend): Promise<Team> {
  await Promise.all(
    [MAIN_ORGANISATION, SECOND_ORGANISATION].map((name) =>
      runCli('create-org', name, '--admin-email', getEmail('admin')),
    ),
  );
  const admin = await signInToApi(apiUrl, 'admin');

  async function addMember(login: MemberLogin): Promise<ApiMember> {
    const body = { id: randomUUID(), email: getEmail(login), role: TEST_LOGINS[login].role };
    await createInvitation({ client: admin.client, body });
    return signInToApi(apiUrl, login);
  }

  return {
    admin,
    field: await addMember('field'),
    field2: await addMember('field2'),
    analyst: await addMember('analyst'),
    host: await addMember('host'),
    host2: await addMember('host2'),
    harbourAdmin: await signInToApi(apiUrl, 'admin', SECOND_ORGANISATION),
  };
}
