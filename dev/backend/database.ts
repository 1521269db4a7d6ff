import { userInfo } from 'node:os';

import pg from 'pg';

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379';

/** DATABASE_URL names the PostgreSQL server and user. The tools create their own databases there. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? `postgresql://${userInfo().username}@localhost`);
  url.pathname = databaseName;
  return url.href;
}

export async function runSql(databaseName: string, sql: string): Promise<pg.QueryResult> {
  pg.defaults.user = userInfo().username;
  const client = new pg.Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Returns true when the database did not exist. */
export async function createDatabaseIfMissing(name: string): Promise<boolean> {
  const { rowCount } = await runSql(
    'postgres',
    `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount) return false;
  await runSql(
    'postgres',
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return true;
}

export async function dropDatabase(name: string): Promise<void> {
  await runSql('postgres', `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
