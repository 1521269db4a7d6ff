import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAsset, LocalFolder } from '@/lib/library/types';
import { SerialQueue } from '@/lib/SerialQueue';
import type { OutboxEntry } from '@/lib/sync/types';

import type { Database, Statement } from './Database';

interface RowTypes {
  folders: LocalFolder;
  assets: DeviceAsset;
  outbox: OutboxEntry;
}

type Table = keyof RowTypes;

/** Each map iterates in insertion order. */
export type UserData = { [Name in Table]: ReadonlyMap<string, RowTypes[Name]> };

/** Collects the writes of one transaction. `data` includes the writes made so far. */
export class Transaction {
  readonly statements: Statement[] = [];

  constructor(
    private readonly scope: string,
    public data: UserData,
  ) {}

  putRow<Name extends Table>(table: Name, row: RowTypes[Name]): void {
    this.data = { ...this.data, [table]: new Map(this.data[table]).set(row.id, row) };
    this.statements.push([
      `INSERT INTO ${table} VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET data = excluded.data`,
      this.scope,
      row.id,
      JSON.stringify(row),
    ]);
  }

  /** Does nothing when the row has been deleted. */
  updateRow<Name extends Table>(table: Name, id: string, changes: Partial<RowTypes[Name]>): void {
    const row = this.data[table].get(id);
    if (row) this.putRow(table, { ...row, ...changes });
  }

  deleteRow<Name extends Table>(table: Name, id: string): void {
    const rows = new Map(this.data[table]);
    rows.delete(id);
    this.data = { ...this.data, [table]: rows };
    this.statements.push([`DELETE FROM ${table} WHERE scope = ? AND id = ?`, this.scope, id]);
  }
}

/**
 * The data of one member that may exist nowhere else. No switch, sign-out or update deletes it.
 * `store` mirrors SQLite and changes only after a commit.
 */
export class UserDataStore {
  private readonly queue = new SerialQueue();

  private constructor(
    private readonly database: Database,
    private readonly scope: string,
    readonly store: StoreApi<UserData>,
  ) {}

  static async open(database: Database, scope: string): Promise<UserDataStore> {
    async function loadTable<Name extends Table>(
      table: Name,
    ): Promise<Map<string, RowTypes[Name]>> {
      const rows = await database.readRows<{ id: string; data: string }>(
        `SELECT id, data FROM ${table} WHERE scope = ? ORDER BY rowid`,
        scope,
      );
      return new Map(rows.map((row) => [row.id, JSON.parse(row.data)]));
    }

    const data = {
      folders: await loadTable('folders'),
      assets: await loadTable('assets'),
      outbox: await loadTable('outbox'),
    };
    return new UserDataStore(
      database,
      scope,
      createStore<UserData>(() => data),
    );
  }

  getData(): UserData {
    return this.store.getState();
  }

  runTransaction<Result>(write: (transaction: Transaction) => Result): Promise<Result> {
    return this.queue.runTask(async () => {
      const transaction = new Transaction(this.scope, this.getData());
      const result = write(transaction);
      await this.database.runTransaction(transaction.statements);
      this.store.setState(transaction.data);
      return result;
    });
  }
}
