import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { OIDC_CLIENT, startIdentityProvider } from '../identity/provider';
import { APP_REDIRECT_URI } from '../identity/signIn';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, REDIS_URL } from './database';
import { buildMediaServerSettings, HAS_MEDIA_SERVER, startMediaServer } from './mediaServer';
import type { Ports } from './ports';
import { checkPrerequisites } from './prerequisites';
import {
  PYTHON,
  ROOT_DIRECTORY,
  runCommand,
  SERVER_DIRECTORY,
  type Service,
  startService,
  waitUntil,
} from './processes';

export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');
const LOOPBACK = '127.0.0.1';

/** `name` is that of the backend's database, Redis prefix and media directory. */
export interface Instance {
  name: string;
  secretKey: string;
}

interface BackendOptions {
  instance: Instance;
  ports: Ports;
  /** The address at which clients reach this machine. Anything but loopback listens on the LAN. */
  host?: string;
}

export interface Backend {
  apiUrl: string;
  api: Service;
  /** Null when `mediamtx` is not on PATH. */
  mediaServer: Service | null;
  hasNewDatabase: boolean;
  /** The environment variables of the server's processes. */
  environment: NodeJS.ProcessEnv;
  /** Runs the server's command line and returns its output. */
  runCli(...cliArguments: string[]): Promise<string>;
  stop(): Promise<void>;
}

export function createInstance(purpose: string): Instance {
  return {
    name: `fieldroom_${purpose}_${randomBytes(4).toString('hex')}`,
    secretKey: randomBytes(32).toString('hex'),
  };
}

export async function deleteInstance({ name }: Instance): Promise<void> {
  await dropDatabase(name);
  await rm(path.join(DATA_DIRECTORY, name), { recursive: true, force: true });
}

function buildEnvironment({ instance, ports, host = LOOPBACK }: BackendOptions): NodeJS.ProcessEnv {
  const previewOrigins = [host, LOOPBACK, 'localhost'].map(
    (name) => `http://${name}:${ports.preview}`,
  );
  return {
    FIELDROOM_LOG_LEVEL: 'WARNING',
    ...process.env,
    DATABASE_URL: getDatabaseUrl(instance.name),
    REDIS_URL,
    FIELDROOM_APP_REDIRECT_URIS: JSON.stringify([
      APP_REDIRECT_URI,
      ...previewOrigins.map((origin) => `${origin}/sign-in-callback`),
    ]),
    FIELDROOM_CORS_ORIGINS: JSON.stringify(previewOrigins),
    FIELDROOM_MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, instance.name),
    FIELDROOM_OIDC_CLIENT_ID: OIDC_CLIENT.id,
    FIELDROOM_OIDC_CLIENT_SECRET: OIDC_CLIENT.secret,
    FIELDROOM_OIDC_ISSUER: `http://${host}:${ports.identity}`,
    FIELDROOM_PUBLIC_URL: `http://${host}:${ports.api}`,
    FIELDROOM_REDIS_PREFIX: instance.name,
    FIELDROOM_SECRET_KEY: instance.secretKey,
  };
}

/** Starts the API, the worker, MediaMTX and the identity provider on a migrated database. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { instance, ports, host = LOOPBACK } = options;
  const listenHost = host === LOOPBACK ? LOOPBACK : '0.0.0.0';
  const apiUrl = `http://${host}:${ports.api}`;
  const password = randomBytes(16).toString('hex');
  const environment = {
    ...buildEnvironment(options),
    ...buildMediaServerSettings(ports, password),
  };
  const processOptions = { cwd: SERVER_DIRECTORY, env: environment };

  async function runCli(...cliArguments: string[]): Promise<string> {
    return (await runCommand(PYTHON, ['-m', 'fieldroom', ...cliArguments], processOptions)).stdout;
  }

  function startCli(name: string, ...cliArguments: string[]): Service {
    return startService(name, [PYTHON, '-m', 'fieldroom', ...cliArguments], processOptions);
  }

  await checkPrerequisites();
  const hasNewDatabase = await createDatabaseIfMissing(instance.name);
  await Promise.all([
    runCli('migrate'),
    runCommand('npm', ['run', 'build:canvas'], { cwd: ROOT_DIRECTORY }),
  ]);
  const identityProvider = await startIdentityProvider({
    issuer: `http://${host}:${ports.identity}`,
    listenHost,
    apiUrl,
  });
  const api = startCli('api', 'serve', `--host=${listenHost}`, `--port=${ports.api}`);
  const mediaServer = HAS_MEDIA_SERVER
    ? startMediaServer({ ports, password, host, listenHost })
    : null;
  const services = [api, startCli('worker', 'worker'), mediaServer];
  if (!mediaServer) {
    console.log('mediamtx is not on PATH, so live video is off. Everything else works.');
  }
  await waitUntil('the API is healthy', async () => (await fetch(`${apiUrl}/health`)).ok);

  async function stop(): Promise<void> {
    identityProvider.close().closeAllConnections();
    await Promise.all(services.map((service) => service?.stop()));
  }

  return { apiUrl, api, mediaServer, hasNewDatabase, environment, runCli, stop };
}
