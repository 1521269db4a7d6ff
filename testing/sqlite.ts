import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqliteConnection } from '@/lib/device/sqlite';

const sqlJs = initSqlJs();

/** Real SQLite, in memory. */
export async function openMemorySqlite(): Promise<SqliteConnection> {
  const database = new (await sqlJs).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
      return values.map((row) =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]])),
      );
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
