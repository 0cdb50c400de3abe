import { type SelectQueryBuilder, type Simplify, sql } from 'kysely';

interface Stretch {
  offset: number;
  pageSize: number;
}

interface Page<Row> {
  rows: Row[];
  nextOffset: number | null;
}

/** Takes rows that were read with one to spare, which tells whether another page follows. */
export function toPage<Row>(rows: Row[], { offset, pageSize }: Stretch): Page<Row> {
  return {
    rows: rows.slice(0, pageSize),
    nextOffset: rows.length > pageSize ? offset + pageSize : null,
  };
}

export async function readPage<Tables, Name extends keyof Tables, Row>(
  orderedQuery: SelectQueryBuilder<Tables, Name, Row>,
  stretch: Stretch,
): Promise<Page<Simplify<Row>>> {
  const rows = await orderedQuery
    .offset(stretch.offset)
    .limit(sql.lit(stretch.pageSize + 1))
    .execute();
  return toPage(rows, stretch);
}
