import { type Migration, Migrator, sql } from 'kysely';
import type { Database } from '../core/database';
import { accounts } from './001-accounts';
import { members } from './002-members';
import { people } from './003-people';
import { events } from './004-events';
import { chat } from './005-chat';
import { safety } from './006-safety';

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

/** Kysely runs the steps in one transaction under a lock, so servers may start together. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
