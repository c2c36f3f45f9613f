import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqliteService, SqlValue } from '../storage';

const openDatabases = new Map<string, SQLiteDatabase>();

export const deviceSqlite: SqliteService = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    openDatabases.set(name, database);
    await database.execAsync('pragma journal_mode = wal');
    return {
      async runStatement(sql, params) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
    };
  },

  async deleteDatabase(name) {
    await openDatabases.get(name)?.closeAsync();
    openDatabases.delete(name);
    await deleteDatabaseAsync(name);
  },
};
