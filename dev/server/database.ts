import { config as loadEnvFile } from 'dotenv';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/hereabouts';

/** `DATABASE_URL` from the environment or `.env`, or else the development default. */
export function configuredDatabaseUrl(): string {
  loadEnvFile({ quiet: true });
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** The address of another database on the same PostgreSQL server. */
export function siblingDatabaseUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function nameOf(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function administer(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: siblingDatabaseUrl(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL at ${new URL(databaseUrl).host} can't be reached (${error.message || error.code}). ` +
        'Start it, or put its address in DATABASE_URL.',
    );
  });
  await work(client).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = nameOf(databaseUrl);
  return administer(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(nameOf(databaseUrl));
  return administer(databaseUrl, (client) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}
