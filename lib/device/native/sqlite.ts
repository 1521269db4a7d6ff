import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '../sqlite';

export function openSqlite(): Promise<SqliteConnection> {
  return openDatabaseAsync('fieldroom.db');
}
