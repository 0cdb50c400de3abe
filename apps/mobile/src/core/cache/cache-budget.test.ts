import { expect, test } from 'vitest';
import { MAX_SAVED_CHARACTERS, serializeWithinBudget } from './cache-budget';

function query(name, { fetchedAt, share }) {
  const data = 'x'.repeat(MAX_SAVED_CHARACTERS * share);
  return { queryKey: [name], state: { data, dataUpdatedAt: fetchedAt } };
}

function savedNames(queries) {
  const saved = JSON.parse(serializeWithinBudget({ clientState: { queries } }));
  return saved.clientState.queries.map(({ queryKey }) => queryKey[0]);
}

test('the oldest queries go when the cache outgrows its budget', () => {
  const names = savedNames([
    query('old', { fetchedAt: 1, share: 0.4 }),
    query('newest', { fetchedAt: 3, share: 0.4 }),
    query('newer', { fetchedAt: 2, share: 0.4 }),
  ]);

  expect(names).toEqual(['newest', 'newer']);
});

test('one oversized query does not push out the rest', () => {
  const names = savedNames([
    query('small', { fetchedAt: 1, share: 0.1 }),
    query('huge', { fetchedAt: 2, share: 2 }),
  ]);

  expect(names).toEqual(['small']);
});
