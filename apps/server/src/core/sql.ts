import type { Point } from '@hereabouts/contract';
import { type RawBuilder, sql } from 'kysely';

export function sqlPoint({ latitude, longitude }: Point): RawBuilder<Point> {
  return sql`point(${longitude}, ${latitude})`;
}

/** Unlike `in (...)`, this takes an empty list and is one statement for lists of any length. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${values})`;
}
