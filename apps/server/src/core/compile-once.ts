import { randomUUID } from 'node:crypto';
import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './database';

/**
 * For a hot query whose SQL takes longer to build than to run. `build` is given a marker in place
 * of each value, so it may only bind a value or ask whether it is null. It must not read the clock.
 */
export function compileOnce<Values extends object, Row>(
  build: (db: Database, values: Values) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  type Name = keyof Values;
  type Bind = (values: Values) => CompiledQuery<Row>;

  function compile(db: Database, example: Values, given: Name[]): Bind {
    const markers = new Map(given.map((name) => [name, randomUUID()]));
    const query = build(db, { ...example, ...Object.fromEntries(markers) }).compile();
    const slots = query.parameters.map((constant) => ({
      constant,
      name: given.find((name) => markers.get(name) === constant),
    }));

    return (values) => ({
      ...query,
      parameters: slots.map(({ name, constant }) => (name ? values[name] : constant)),
    });
  }

  // The SQL depends on which of the values are null.
  const variants = new Map<string, Bind>();

  return async (db, values) => {
    const given = (Object.keys(values) as Name[]).filter((name) => values[name] !== null);
    const variant = given.join();
    const bind = variants.get(variant) ?? compile(db, values, given);
    variants.set(variant, bind);
    return (await db.executeQuery(bind(values))).rows;
  };
}
