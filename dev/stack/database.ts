import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

import { SetupError } from './setupError';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/quince';
const CONNECT_TIMEOUT_MS = 10_000;

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || new URL(databaseUrl).pathname.length < 2) {
    throw new SetupError(`Set DATABASE_URL to a URL such as ${DEFAULT_DATABASE_URL}.`);
  }
  return databaseUrl;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement on a connection of its own, and returns the rows. */
export async function runQuery<Row extends object>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const name = decodeURIComponent(pathname.slice(1));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  try {
    const rows = await runQuery(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
      name,
    ]);
    if (rows.length === 0) {
      await runQuery(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
    }
  } catch (error) {
    const cause = (error instanceof Error && error.message) || 'connection failed';
    throw new SetupError(
      `Cannot use PostgreSQL at ${host} (${cause}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/quince for a role that may create databases.`,
    );
  }
}

/** Creates an empty database beside the one that `DATABASE_URL` names. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `quince_scratch_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      await runQuery(replaceDatabaseName(url, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
