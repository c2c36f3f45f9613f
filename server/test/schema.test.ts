import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

it('indexes every foreign key, so that no deletion scans a table', async () => {
  const { rows: unindexedKeys } = await server.database.execute(sql`
    select conname from pg_constraint
    where contype = 'f' and not exists (
      select from pg_index
      where indrelid = conrelid and (indkey::int2[])[0:cardinality(conkey) - 1] @> conkey
    )
  `);

  expect(unindexedKeys).toEqual([]);
});
