import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createToken, startSso } from '@/lib/api';
import { createApiClient } from '@/lib/api/client';
import { AppError } from '@/lib/errors';
import type { Server } from '@/lib/workspace/identity';
import type { Runtime } from '@/lib/workspace/Runtime';

import { fetchOrganisations } from './organisations';

// Android can kill the app while the browser is open, so the verifier is stored.
const VERIFIER_KEY = 'pkce-verifier';

export type RedirectParams = { code?: string; error?: string };

/** Android delivers the redirect to both the auth session and the router; a code works once. */
let latestExchange: { code: string; completion: Promise<void> } | null = null;

async function createCodeChallenge(verifier: string): Promise<string> {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Shows the organisation's sign-in page. Resolves with null when the user closes it. */
export async function openSignInPage(
  { device }: Runtime,
  server: Server,
): Promise<RedirectParams | null> {
  const verifier = randomUUID() + randomUUID();
  await device.secureStore.setItem(VERIFIER_KEY, verifier);
  const redirectUri = createURL('sign-in-callback');
  const query = { redirectUri, codeChallenge: await createCodeChallenge(verifier) };
  const { data } = await startSso({ client: createApiClient(server.baseUrl), query });
  const result = await openAuthSessionAsync(data.url, redirectUri);
  return result.type === 'success' ? Object.fromEntries(new URL(result.url).searchParams) : null;
}

export async function completeSignIn(
  runtime: Runtime,
  server: Server,
  { code, error }: RedirectParams,
): Promise<void> {
  if (!code) throw new AppError(error ?? 'sign_in_failed');
  if (latestExchange?.code !== code) {
    latestExchange = { code, completion: exchangeCode(runtime, server, code) };
  }
  await latestExchange.completion;
}

async function exchangeCode(
  { device, servers }: Runtime,
  server: Server,
  code: string,
): Promise<void> {
  const codeVerifier = await device.secureStore.getItem(VERIFIER_KEY);
  if (!codeVerifier) throw new AppError('sign_in_failed');
  const { data: tokens } = await createToken({
    client: createApiClient(server.baseUrl),
    body: { code, codeVerifier },
  });
  await device.secureStore.deleteItem(VERIFIER_KEY);
  await servers.getAuthSession(server).setTokens(tokens);
  const organisations = await fetchOrganisations(servers, server);
  const onlyOrganisation = organisations.length === 1 ? organisations[0] : undefined;
  servers.updateServer(server.id, {
    account: { userId: tokens.userId, organisations, orgId: onlyOrganisation?.id ?? null },
  });
}
