import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

import { REDIS_URL, runSql } from './database';
import { PYTHON } from './processes';

export function findExecutable(name: string): string | undefined {
  return process.env.PATH?.split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(existsSync);
}

async function connectToRedis(): Promise<void> {
  const { hostname, port } = new URL(REDIS_URL);
  const socket = connect(Number(port || 6379), hostname);
  await once(socket, 'connect');
  socket.destroy();
}

/** Rejects with one line for each missing prerequisite. */
export async function checkPrerequisites(): Promise<void> {
  const problems = ['ffmpeg', 'exiftool']
    .filter((name) => !findExecutable(name))
    .map((name) => `${name} is not on PATH.`);
  if (!existsSync(PYTHON)) problems.push("server/.venv is missing: run the README's pip command.");
  await runSql('postgres', 'SELECT 1').catch((error: Error) =>
    problems.push(`PostgreSQL refused the connection; check DATABASE_URL. ${error.message}`),
  );
  await connectToRedis().catch(() => problems.push('Redis does not answer; check REDIS_URL.'));
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
