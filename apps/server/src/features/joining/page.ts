import { JOINING_LIMITS } from '@hereabouts/contract';
import { type SelectQueryBuilder, type Simplify, sql } from 'kysely';

const { pageSize } = JOINING_LIMITS;

/** Reads one page of an ordered query. One row more tells whether another page follows. */
export async function readPage<Tables, Name extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Name, Row>,
  offset: number,
): Promise<{ rows: Simplify<Row>[]; nextOffset: number | null }> {
  const rows = await query
    .offset(offset)
    .limit(sql.lit(pageSize + 1))
    .execute();
  return {
    rows: rows.slice(0, pageSize),
    nextOffset: rows.length > pageSize ? offset + pageSize : null,
  };
}
