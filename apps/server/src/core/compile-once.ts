import { randomUUID } from 'node:crypto';
import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './database';

/**
 * For a hot query whose SQL takes longer to build than to run. `build` is called once, with a
 * marker for each id, so it may only bind the ids: it must not branch on them or read the clock.
 */
export function compileOnce<Ids extends string[], Row>(
  build: (db: Database, ...ids: Ids) => Compilable<Row>,
): (db: Database, ...ids: Ids) => Promise<Row[]> {
  let markers: Ids;
  let query: CompiledQuery<Row>;

  return async (db, ...ids) => {
    markers ??= ids.map((): string => randomUUID()) as Ids;
    query ??= build(db, ...markers).compile();

    const parameters = query.parameters.map(
      (value) => ids[markers.findIndex((marker) => marker === value)] ?? value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
