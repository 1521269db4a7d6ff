import { type ChildProcess, execFile, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const STOP_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 100;

export const runCommand = promisify(execFile);

export interface Service {
  child: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts a long-running command in its own process group, and prefixes its output with `name`. */
export function startService(
  name: string,
  [command, ...commandArguments]: [string, ...string[]],
  options: SpawnOptions,
): Service {
  const child = spawn(command, commandArguments, {
    ...options,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => line && console.log(`[${name}] ${line}`));
  }
  const exit = once(child, 'exit');

  function killGroup(): void {
    try {
      if (child.pid) process.kill(-child.pid, 'SIGKILL');
    } catch {
      // Every process of the group has exited.
    }
  }

  process.once('exit', killGroup);
  return {
    child,
    async stop(signal = 'SIGTERM') {
      // The command stops its own children. Signalling them too would interrupt Celery's jobs.
      child.kill(signal);
      await Promise.race([exit, delay(STOP_TIMEOUT_MS, undefined, { ref: false })]);
      killGroup();
      process.off('exit', killGroup);
    },
  };
}

/** Polls until `check` resolves with a truthy value. A rejection counts as not yet. */
export async function waitUntil(
  description: string,
  check: () => Promise<unknown>,
  timeoutMs = 120_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await check().catch(() => false))) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

export function exitWithError(error: Error): never {
  console.error(error.message || error);
  process.exit(1);
}
