import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORY = '/var/run/postgresql';

/** A database on the server in DATABASE_URL, or else on the one that libpq's defaults reach. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const { DATABASE_URL, PGHOST, PGUSER } = process.env;
  const defaults = new URLSearchParams({
    host: PGHOST ?? (existsSync(SOCKET_DIRECTORY) ? SOCKET_DIRECTORY : '127.0.0.1'),
    user: PGUSER ?? userInfo().username,
  });
  const url = new URL(DATABASE_URL ?? `postgres:///?${defaults.toString()}`);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAdminQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(getLocalDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const result = await runAdminQuery('select from pg_database where datname = $1', [databaseName]);
  return result.rows.length > 0;
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await runAdminQuery(`create database ${name} template ${template} encoding 'UTF8'`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
