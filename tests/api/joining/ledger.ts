import { sql } from 'kysely';
import { expect } from 'vitest';

/** Checks that the count, the joined rows and the chat all say `members`, within the limit. */
export async function expectSeated(world, event, members) {
  const { rows } = await sql`
    select participant_count as count,
      participant_count <= coalesce(max_participants, participant_count) as within_limit,
      array(
        select user_id from participations
        where event_id = events.id and state = 'joined' order by user_id
      ) as joined,
      array(
        select user_id from conversation_members
        where conversation_id = ${event.conversationId} order by user_id
      ) as in_chat
    from events where id = ${event.id}
  `.execute(world.server.ctx.db);

  const ids = members.map(({ id }) => id).sort();
  expect(rows).toEqual([{ count: ids.length, withinLimit: true, joined: ids, inChat: ids }]);
}

/** `ok`, or the code of the refusal. */
export function outcomeOf(call) {
  return call.then(
    () => 'ok',
    (error) => error.code,
  );
}
