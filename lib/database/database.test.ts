import { sql } from 'drizzle-orm';
import { delay } from 'es-toolkit';
import { createMemorySqlite } from '@/test/support/sqlite';
import { openAccountDatabase } from './database';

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
