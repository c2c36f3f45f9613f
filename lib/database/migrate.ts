import type { LocalDatabase } from './database';
import generated from './migrations/migrations';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** Applies the pending migrations in one transaction. `user_version` counts the applied ones. */
export function migrateDatabase(database: LocalDatabase): Promise<void> {
  const migrations = Object.values<string>(generated.migrations);
  return database.transaction(async (transaction) => {
    const [appliedCount] = await transaction.get<[number]>('pragma user_version');
    if (appliedCount >= migrations.length) return;
    const statements = migrations
      .slice(appliedCount)
      .flatMap((migration) => migration.split(STATEMENT_SEPARATOR));
    for (const statement of statements) await transaction.run(statement);
    await transaction.run(`pragma user_version = ${migrations.length}`);
  });
}
