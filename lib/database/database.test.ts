import { sql } from 'drizzle-orm';
import { delay } from 'es-toolkit';
import { createMemorySqlite } from '@/test/support/sqlite';
import { openAccountDatabase } from './database';
import generated from './migrations/migrations';

async function openDatabaseWithNotes(sqlite = createMemorySqlite()) {
  const database = await openAccountDatabase(sqlite, 'user');
  await database.run(sql`create table if not exists notes (text)`);
  return database;
}

it('keeps its rows when it is opened again', async () => {
  const sqlite = createMemorySqlite();
  await (await openDatabaseWithNotes(sqlite)).run(sql`insert into notes values ('saved')`);

  const database = await openDatabaseWithNotes(sqlite);

  expect(await database.all(sql`select text from notes`)).toEqual([['saved']]);
});

it('keeps a concurrent write when a transaction rolls back', async () => {
  const database = await openDatabaseWithNotes();

  await Promise.allSettled([
    database.transaction(async (transaction) => {
      await transaction.run(sql`insert into notes values ('rolled back')`);
      await delay(20);
      transaction.rollback();
    }),
    delay(5).then(() => database.run(sql`insert into notes values ('concurrent')`)),
  ]);

  expect(await database.all(sql`select text from notes`)).toEqual([['concurrent']]);
});

it('keeps a tether session that was stored before the network columns existed', async () => {
  const migrationCount = 7;
  const sqlite = createMemorySqlite();
  const connection = await sqlite.openDatabase('user.db');
  const statements = [
    ...Object.values(generated.migrations)
      .slice(0, migrationCount)
      .flatMap((migration) => migration.split('--> statement-breakpoint')),
    `pragma user_version = ${migrationCount}`,
    "insert into tether_sessions values ('event', 'Riverside 10K', 'wifi', 'sony', '10.0.0.4', 5)",
  ];
  for (const statement of statements) await connection.runStatement(statement, []);

  const database = await openAccountDatabase(sqlite, 'user');

  expect(await database.all(sql`select * from tether_sessions`)).toEqual([
    ['event', 'Riverside 10K', 'wifi', 'sony', '10.0.0.4', 5, null, null],
  ]);
});
