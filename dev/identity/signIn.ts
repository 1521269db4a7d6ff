import { createHash, randomBytes } from 'node:crypto';

import fetchCookie from 'fetch-cookie';

import { createToken, listOrganisations, startSso, type TokenPair } from '@/lib/api/generated';
import { type Client, createClient } from '@/lib/api/generated/client';

import type { Login } from './logins';

export const APP_REDIRECT_URI = 'fieldroom://sign-in-callback';
export const MAIN_ORGANISATION = 'Northfield Energy';

/** Signs in through the real SSO flow, in the role of the app and its browser. */
export async function fetchTokens(apiUrl: string, login: Login): Promise<TokenPair> {
  const client = createClient({ baseURL: apiUrl, throwOnError: true });
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const start = await startSso({ client, query: { redirectUri: APP_REDIRECT_URI, codeChallenge } });

  const fetchWithCookies = fetchCookie(fetch);
  let url = new URL(start.data.url);
  while (!url.href.startsWith(APP_REDIRECT_URI)) {
    const isLoginPage = url.pathname.startsWith('/interaction/');
    const form = isLoginPage ? { method: 'POST', body: new URLSearchParams({ login }) } : {};
    const response = await fetchWithCookies(url.href, { redirect: 'manual', ...form });
    const location = response.headers.get('Location');
    if (!location) {
      throw new Error(`${url.pathname} answered ${response.status} without a redirect.`);
    }
    url = new URL(location, url);
  }
  const { data } = await createToken({
    client,
    body: { code: url.searchParams.get('code') ?? '', codeVerifier },
  });
  return data;
}

export interface ApiMember {
  client: Client;
  orgId: string;
  userId: string;
  tokens: TokenPair;
  headers: Record<string, string>;
}

/** Returns an API client that acts as `login` in the named organisation. */
export async function signInToApi(
  apiUrl: string,
  login: Login,
  organisationName = MAIN_ORGANISATION,
): Promise<ApiMember> {
  const tokens = await fetchTokens(apiUrl, login);
  const authorization = { Authorization: `Bearer ${tokens.accessToken}` };
  const config = { baseURL: apiUrl, throwOnError: true };
  const { data } = await listOrganisations({
    client: createClient({ ...config, headers: authorization }),
  });
  const orgId = data.items.find(({ name }) => name === organisationName)?.id;
  if (!orgId) throw new Error(`Login ${login} is not a member of ${organisationName}.`);
  const headers = { ...authorization, 'X-Org-Id': orgId };
  return {
    client: createClient({ ...config, headers }),
    orgId,
    userId: tokens.userId,
    tokens,
    headers,
  };
}
