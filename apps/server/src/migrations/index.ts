import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { accounts } from './001-accounts';
import { members } from './002-members';
import { people } from './003-people';
import { events } from './004-events';
import { chat } from './005-chat';
import { safety } from './006-safety';

const CONNECT_TIMEOUT_MS = 10_000;

function step(statements: string): Migration {
  return { up: async (db) => void (await sql.raw(statements).execute(db)) };
}

// A released step never changes. Add a new one below.
const migrations = {
  '001-accounts': step(accounts),
  '002-members': step(members),
  '003-people': step(people),
  '004-events': step(events),
  '005-chat': step(chat),
  '006-safety': step(safety),
};

/**
 * Brings the database up to date, on connections of its own that set no limit on a statement's
 * time. Servers that start together take turns.
 */
export async function migrate(connectionString: string): Promise<void> {
  const connection = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  const lockHolder = new pg.Client(connection);
  await lockHolder.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(`PostgreSQL at DATABASE_URL can’t be reached (${message || code}).`);
  });
  const db = new Kysely({ dialect: new PostgresDialect({ pool: new pg.Pool(connection) }) });

  try {
    await lockHolder.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrateJobQueue({ connectionString });
    const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    await db.destroy();
    await lockHolder.end();
  }
}
