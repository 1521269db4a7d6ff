import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import Provider from 'oidc-provider';

import { getEmail, isLogin, TEST_LOGINS } from './logins';
import { renderLoginPage, renderPage } from './pages';

export const OIDC_CLIENT = { id: 'fieldroom', secret: 'development-only' };

const LIFETIME_SECONDS = 3600;
const FAILURE_PAGE = renderPage('Sign-in expired', '<p>Close this page and sign in again.</p>');

function createProvider(issuer: string, apiUrl: string): Provider {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuer, {
    clients: [
      {
        client_id: OIDC_CLIENT.id,
        client_secret: OIDC_CLIENT.secret,
        redirect_uris: [`${apiUrl}/auth/sso/callback`],
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    features: { devInteractions: { enabled: false } },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((name) => [
        name,
        LIFETIME_SECONDS,
      ]),
    ),
    renderError(context) {
      context.type = 'html';
      context.body = FAILURE_PAGE;
    },
    findAccount(_context, login) {
      if (!isLogin(login)) return undefined;
      const claims = {
        sub: login,
        name: TEST_LOGINS[login].name,
        email: getEmail(login),
        email_verified: true,
      };
      return { accountId: login, claims: () => claims };
    },
  });
}

async function handleInteraction(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  response.setHeader('Content-Type', 'text/html');
  const accountId = new URLSearchParams(await text(request)).get('login');
  if (!accountId) {
    response.end(renderLoginPage());
    return;
  }
  const grant = new provider.Grant({ accountId, clientId: OIDC_CLIENT.id });
  grant.addOIDCScope('openid email profile');
  await provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/** Starts a real OpenID Connect provider whose sign-in page lists the test logins. */
export async function startIdentityProvider(options: {
  issuer: string;
  listenHost: string;
  apiUrl: string;
}): Promise<Server> {
  const provider = createProvider(options.issuer, options.apiUrl);
  const handleProtocolRequest = provider.callback();
  const server = createServer((request, response) => {
    if (request.url?.startsWith('/interaction/')) {
      handleInteraction(provider, request, response).catch(() => response.end(FAILURE_PAGE));
    } else {
      void handleProtocolRequest(request, response);
    }
  });
  await once(server.listen(Number(new URL(options.issuer).port), options.listenHost), 'listening');
  return server;
}
