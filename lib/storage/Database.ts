import type { SqliteConnection, SqlValue } from '@/lib/device/sqlite';
import { SerialQueue } from '@/lib/SerialQueue';

import { MIGRATIONS } from './migrations';

export type Statement = [sql: string, ...parameters: SqlValue[]];

/** Serialises access to the one connection, whose transaction would absorb concurrent writes. */
export class Database {
  private readonly queue = new SerialQueue();

  private constructor(private readonly connection: SqliteConnection) {}

  static async open(connection: SqliteConnection): Promise<Database> {
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    for (const [version, migration] of MIGRATIONS.entries()) {
      if (version < (row?.user_version ?? 0)) continue;
      await connection.withTransactionAsync(() =>
        connection.execAsync(`${migration} PRAGMA user_version = ${version + 1};`),
      );
    }
    return new Database(connection);
  }

  readRows<Row>(...[sql, ...parameters]: Statement): Promise<Row[]> {
    return this.queue.runTask(() => this.connection.getAllAsync<Row>(sql, parameters));
  }

  runTransaction(statements: Statement[]): Promise<void> {
    return this.queue.runTask(() =>
      this.connection.withTransactionAsync(async () => {
        for (const [sql, ...parameters] of statements) {
          await this.connection.runAsync(sql, parameters);
        }
      }),
    );
  }
}
