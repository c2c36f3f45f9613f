import Sqlite from 'better-sqlite3';

/** A `SqliteService` in memory. Opening a name again returns its data, as after a restart. */
export function createMemorySqlite() {
  const databases = new Map();
  return {
    databases,
    deleteDatabase: async (name) => void databases.delete(name),
    async openDatabase(name) {
      if (!databases.has(name)) databases.set(name, new Sqlite(':memory:'));
      return {
        async runStatement(sql, params) {
          const statement = databases.get(name).prepare(sql);
          if (statement.reader) return statement.raw().all(...params);
          statement.run(...params);
          return [];
        },
      };
    },
  };
}
