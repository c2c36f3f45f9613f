import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/splitframe';

const UNDEFINED_DATABASE_CODE = '3D000';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Returns the URL of `databaseName` on the PostgreSQL server of DATABASE_URL. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await runStatement(
    buildDatabaseUrl('postgres'),
    `create database ${name} template ${template} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const name = pg.escapeIdentifier(databaseName);
  await runStatement(buildDatabaseUrl('postgres'), `drop database if exists ${name} with (force)`);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) throw error;
    await createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}

export function describeConnectionError(error: unknown): string {
  const { host, username } = new URL(getDevDatabaseUrl());
  const { message, code } = error as NodeJS.ErrnoException;
  return [
    `Cannot use PostgreSQL at ${host} as user "${username}": ${message || code}.`,
    `Start PostgreSQL, or set DATABASE_URL (default: ${DEFAULT_DATABASE_URL}).`,
  ].join('\n');
}
