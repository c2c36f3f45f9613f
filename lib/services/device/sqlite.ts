import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteService, SqlValue } from '../storage';

export const deviceSqlite: SqliteService = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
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
};
