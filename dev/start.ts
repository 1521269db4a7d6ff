import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createInstance, DATA_DIRECTORY, type Instance, startBackend } from './backend/backend';
import { DEV_PORTS, requireFreePort } from './backend/ports';
import { exitWithError, ROOT_DIRECTORY, startService } from './backend/processes';
import { loadDemoData } from './demo-data';
import { EXPO_CLI, EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from './expo';
import { LOGINS } from './identity/logins';

const { values: flags } = parseArgs({
  options: { lan: { type: 'boolean' }, 'backend-only': { type: 'boolean' } },
});

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find(
    (candidate) => candidate?.family === 'IPv4' && !candidate.internal,
  );
  if (!address) throw new Error('This machine has no LAN address.');
  return address.address;
}

function startMetro(name: string, directory: string, port: number): void {
  const hostFlag = flags.lan ? '--lan' : '--localhost';
  startService(name, [EXPO_CLI, 'start', hostFlag, '--port', String(port)], {
    cwd: directory,
    env: EXPO_ENVIRONMENT,
  });
}

async function startDevelopment(): Promise<void> {
  const host = flags.lan ? findLanAddress() : '127.0.0.1';
  await requireFreePort(DEV_PORTS.api);
  // Users are identified by the provider's address, so each address has its own data.
  const instancePath = path.join(DATA_DIRECTORY, `${host}-${DEV_PORTS.identity}.json`);
  const instance: Instance = existsSync(instancePath)
    ? JSON.parse(await readFile(instancePath, 'utf8'))
    : createInstance('dev');

  const backend = await startBackend({ instance, ports: DEV_PORTS, host });
  if (!flags['backend-only']) {
    startMetro('metro', ROOT_DIRECTORY, DEV_PORTS.metro);
    startMetro('preview', PREVIEW_DIRECTORY, DEV_PORTS.preview);
  }
  if (backend.hasNewDatabase) {
    console.log('Loading the demo data');
    await loadDemoData(backend);
    await writeFile(instancePath, JSON.stringify(instance));
  }

  console.log(
    `\nBackend ready\n  Server address  ${backend.apiUrl}\n  Test logins     ${LOGINS.join(', ')}`,
  );
  if (!flags['backend-only']) {
    console.log(`  Preview         http://localhost:${DEV_PORTS.preview}`);
    console.log(`  Metro (phone)   http://${host}:${DEV_PORTS.metro}`);
  }
}

// Each service stops with this process.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
startDevelopment().catch(exitWithError);
