import type { PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import pg from 'pg';

// Each prepared statement holds memory in every connection. Any beyond these are planned each time.
const MAX_PREPARED_STATEMENTS = 500;

// Connection trouble, lack of resources, shutdown or timeout, read-only failover, idle transaction.
const PASSING_SQL_STATES = /^(08|53|57|25006|25P03)/;

/** The database gave no answer, so the same call may succeed later. */
export class DatabaseAway extends Error {
  override name = 'DatabaseAway';

  constructor(cause: unknown) {
    super(String(cause), { cause });
  }
}

function needsNewConnection(error: unknown): boolean {
  if (!(error instanceof pg.DatabaseError)) return true;
  const isOutdatedByMigration = error.routine === 'RevalidateCachedQuery';
  return isOutdatedByMigration || PASSING_SQL_STATES.test(error.code ?? '');
}

const statementNames = new Map<string, string>();

function nameFor(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function toConnection(client: pg.PoolClient): PostgresPoolClient {
  let isBroken = false;

  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  // Kysely's type asks for this form too, but it streams only when it is given a cursor class.
  function query(cursor: object): never;
  async function query(statement: unknown, values: readonly unknown[] = []): Promise<unknown> {
    // A rollback would only wait out another timeout. Closing the connection rolls back too.
    if (isBroken) throw new DatabaseAway('The connection is broken');
    try {
      const text = String(statement);
      const name = values.length > 0 ? nameFor(text) : undefined;
      return await client.query({ name, text, values: [...values] });
    } catch (error) {
      isBroken = needsNewConnection(error);
      throw isBroken ? new DatabaseAway(error) : error;
    }
  }

  return { query, release: (discard) => client.release(isBroken || discard) };
}

/**
 * The pool as Kysely uses it. Statements are prepared, since planning most of them takes longer
 * than running them, and a lost database is told apart from a failed statement.
 */
export function connectionsOf(pool: pg.Pool): PostgresPool {
  return {
    connect: () =>
      pool.connect().then(toConnection, (error: unknown) => {
        throw new DatabaseAway(error);
      }),
    end: () => pool.end(),
  };
}
