import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android reads back about 2 MB an entry, and a character can take three bytes. */
export const MAX_SAVED_CHARACTERS = 600_000;

/** Keeps the most recently fetched queries that fit, so that the outbox always has room. */
export function serializeWithinBudget(client: PersistedClient): string {
  let used = 0;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (used + length > MAX_SAVED_CHARACTERS) return false;
      used += length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
