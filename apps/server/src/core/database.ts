import type { Point } from '@hereabouts/contract';
import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, type KyselyConfig, PostgresDialect } from 'kysely';
import pg from 'pg';
import { connectionsOf } from './connections';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const POOL_SIZE = 16;
// Under the app's 15 s, so that it hears a 503 before it gives up.
const TIMEOUT_MS = 10_000;
// A connection's prepared statements go with it, so it is worth keeping through a lull.
const KEEP_IDLE_MS = 10 * 60_000;
const POINT_TYPE_ID = 600;

function parsePoint(text: string): Point {
  const [longitude, latitude] = text.slice(1, -1).split(',');
  return { latitude: Number(latitude), longitude: Number(longitude) };
}

const types = new pg.TypeOverrides();
types.setTypeParser(POINT_TYPE_ID, parsePoint);
types.setTypeParser(pg.types.builtins.INT8, Number);
// A birth date is a calendar date. As a Date it would shift with the server's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);

export function kyselyConfigFor(pool: pg.Pool): KyselyConfig {
  return {
    dialect: new PostgresDialect({ pool: connectionsOf(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  };
}

export function openDatabase(
  url: string,
  log: Pick<FastifyBaseLogger, 'warn'>,
): { db: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    idleTimeoutMillis: KEEP_IDLE_MS,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    statement_timeout: TIMEOUT_MS,
    // Frees the locks of a server that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: 3 * TIMEOUT_MS,
    // Compiling a query, or starting workers for it, takes longer than any of ours runs.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
    types,
  });

  // Without listeners, a dropped connection would end the process.
  const logLoss = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  return { db: new Kysely(kyselyConfigFor(pool)), pool };
}
