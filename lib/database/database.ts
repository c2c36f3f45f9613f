import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import {
  drizzle,
  type AsyncRemoteCallback,
  type SqliteRemoteResult,
} from 'drizzle-orm/sqlite-proxy';
import type { SqliteService } from '@/lib/services/storage';
import { migrateDatabase } from './migrate';

/** The database or an open transaction. Inside `transaction`, query only through its argument. */
export type LocalDatabase = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

function createDrizzleDatabase(runQuery: AsyncRemoteCallback): LocalDatabase {
  // This driver reads `casing` only from its third argument; the second is a batch callback.
  return drizzle(runQuery, undefined, { casing: 'snake_case' });
}

function getDatabaseName(userId: string): string {
  return `${userId}.db`;
}

/** Opens and migrates the database of one account. Accounts on one phone share nothing. */
export async function openAccountDatabase(
  sqlite: SqliteService,
  userId: string,
): Promise<LocalDatabase> {
  const connection = await sqlite.openDatabase(getDatabaseName(userId));

  const runQuery: AsyncRemoteCallback = async (sql, params, method) => {
    const rows = await connection.runStatement(sql, params);
    // For `get`, Drizzle expects the first row, or undefined if there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  };

  // There is one connection, so a statement sent during a transaction would become part of it.
  // The mutex makes such a statement wait until the transaction ends.
  const mutex = new Mutex();
  const unlockedDatabase = createDrizzleDatabase(runQuery);
  const database = createDrizzleDatabase((...query) =>
    mutex.runExclusive(() => runQuery(...query)),
  );
  database.transaction = (callback) =>
    mutex.runExclusive(() => unlockedDatabase.transaction(callback));

  // A migration that rebuilds a table must not cascade its DROP TABLE to other tables' rows.
  await database.run('pragma foreign_keys = off');
  await migrateDatabase(database);
  await database.run('pragma foreign_keys = on');
  return database;
}

export function deleteAccountDatabase(sqlite: SqliteService, userId: string): Promise<void> {
  return sqlite.deleteDatabase(getDatabaseName(userId));
}
