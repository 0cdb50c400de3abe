import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ReleaseServer } from '../../support/server/release-server';
import { setUpWorld } from '../world';

const world = setUpWorld();
let server, db, host, event;

beforeEach(async () => {
  server = await ReleaseServer.start(world);
  db = world.server.ctx.db;
  host = await world.member();
  event = await host.createEvent();
});
afterEach(() => server.stop('SIGKILL'));

async function countWaitingForLocks() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}

test('SIGTERM answers the join and the message that are under way, then ends', async () => {
  const guest = await world.member();
  const obstacle = await db.startTransaction().execute();
  await sql`lock table participations, messages in exclusive mode`.execute(obstacle);
  const joining = server.serve(guest).join(event);
  const sending = server.serve(host).send(event.conversationId, 'See you there');
  await expect.poll(countWaitingForLocks).toBe(2);

  const exitCode = server.stop('SIGTERM');
  await server.logged(/Finishing the requests/);
  await obstacle.commit().execute();

  expect(await joining).toMatchObject({ participation: 'joined' });
  expect(await sending).toMatchObject({ text: 'See you there' });
  expect(await exitCode).toBe(0);
});

test('a server killed amid joins and sends leaves each acknowledged write, once', async () => {
  const acknowledged = { guestIds: [], texts: [] };
  async function joinAndChat(guest) {
    await guest.join(event);
    acknowledged.guestIds.push(guest.id);
    for (const text of [`Hello from ${guest.id}`, `Goodbye from ${guest.id}`]) {
      await guest.send(event.conversationId, text);
      if (acknowledged.texts.push(text) === 30) server.stop('SIGKILL');
    }
  }
  const waiting = await world.members(60);
  async function arriveOneByOne() {
    while (waiting.length > 0) await joinAndChat(server.serve(waiting.pop()));
  }

  await Promise.all(Array.from({ length: 8 }, arriveOneByOne)).catch((error) => {
    if (!server.process.killed) throw error;
  });
  await server.exitCode;

  // One statement, so that a commit still on its way cannot fall between two reads.
  const {
    rows: [stored],
  } = await sql`
    select
      array(select user_id from participations where state = 'joined' order by 1) as seated_ids,
      array(select user_id from conversation_members order by 1) as chat_member_ids,
      array(select text from messages) as texts,
      (select participant_count from events),
      (select last_seq from conversations)
  `.execute(db);
  expect(stored.seatedIds).toEqual(expect.arrayContaining(acknowledged.guestIds));
  expect(stored.seatedIds).toHaveLength(stored.participantCount);
  expect(stored.chatMemberIds).toEqual(stored.seatedIds);
  expect(stored.texts).toEqual(expect.arrayContaining(acknowledged.texts));
  expect(stored.texts).toEqual([...new Set(stored.texts)]);
  expect(stored.texts).toHaveLength(stored.lastSeq);
});
