import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';

/** Returns `table.column` for each column with a foreign key to `users`. */
export async function listUserReferences({ database }) {
  const { rows } = await database.execute(sql`
    select source.table_name || '.' || source.column_name as name
    from information_schema.referential_constraints
    join information_schema.key_column_usage source using (constraint_schema, constraint_name)
    where unique_constraint_name = 'users_pkey'
  `);
  return rows.map(({ name }) => name);
}

/** Returns `table.column` for each column, the job queue's included, that holds any of `texts`. */
export async function searchTables({ database }, texts) {
  const { rows: tables } = await database.execute(sql`
    select table_schema as schema, table_name as name from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')
  `);
  const patterns = texts.map((text) => `%${text}%`);
  const matches = [];
  for (const { schema, name } of tables) {
    const { rows } = await database.execute(sql`
      select distinct field.key
      from ${sql.identifier(schema)}.${sql.identifier(name)} item, jsonb_each_text(to_jsonb(item)) field
      where field.value ilike any(${sql.param(patterns)})
    `);
    matches.push(...rows.map(({ key }) => `${name}.${key}`));
  }
  return matches.sort();
}

/** Returns the key and the contents of every file in the media directory. */
export async function readMediaFiles({ context }) {
  const { directory } = context.mediaStore;
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const filePaths = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return Promise.all(
    filePaths.map(async (filePath) => ({
      key: path.relative(directory, filePath),
      contents: await readFile(filePath),
    })),
  );
}
