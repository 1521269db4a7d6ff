/**
 * Entry N upgrades the database from `PRAGMA user_version` N to N + 1. Released entries never
 * change. A change to the JSON in a `data` column also needs an entry, unless it only adds an
 * optional field.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE folders (scope TEXT, id TEXT, data TEXT NOT NULL, PRIMARY KEY (scope, id));
  CREATE TABLE assets (scope TEXT, id TEXT, data TEXT NOT NULL, PRIMARY KEY (scope, id));
  CREATE TABLE outbox (scope TEXT, id TEXT, data TEXT NOT NULL, PRIMARY KEY (scope, id));
  CREATE TABLE query_cache (
    hash TEXT PRIMARY KEY,
    scope TEXT NOT NULL,
    data TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  );
  `,
];
