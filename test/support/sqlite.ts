import Sqlite from 'libsql';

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
          if (statement.columns().length > 0) return statement.raw().all(params);
          statement.run(params);
          return [];
        },
      };
    },
  };
}
