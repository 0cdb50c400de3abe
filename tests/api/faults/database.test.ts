import { api } from '@hereabouts/contract';
import { dropDatabase } from '@hereabouts/dev/server/database';
import { releaseAbandonedJobs } from '@hereabouts/server/src/core/job-runner';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Link } from '../../support/link';
import { createThrowawayDatabase } from '../../support/server/test-server';
import { setUpWorld } from '../world';

const databaseUrl = await createThrowawayDatabase();
const database = await Link.to(databaseUrl);
afterAll(async () => {
  database.close();
  await dropDatabase(databaseUrl);
});

const world = setUpWorld({ settings: { DATABASE_URL: database.url } });
let host, guest, event;

async function restoreDatabase() {
  database.restore();
  await vi.waitFor(() => world.guest.call(api.health), 10_000);
}

beforeEach(async () => {
  // The queue prints a trace for each worker that is asking for a job when the link is cut.
  vi.spyOn(console, 'trace').mockReturnValue();
  [host, guest] = await world.members(2);
  event = await host.createEvent();
});
afterEach(async () => {
  vi.restoreAllMocks();
  await restoreDatabase();
});

test('without the database, the health check answers 503', async () => {
  database.cut();

  await expect(world.guest.call(api.health)).rejects.toMatchObject({ status: 503 });
});

test('without the database, a member is told to try again and is not signed out', async () => {
  database.cut();

  await expect(guest.join(event)).rejects.toMatchObject({ status: 503, code: 'unavailable' });
});

test('without the database, a message is refused for now', async () => {
  const socket = await host.connect();

  database.cut();

  await expect(socket.send(event.conversationId, 'Hello')).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('without the database, a new socket is refused for now', async () => {
  database.cut();

  await expect(host.connect()).rejects.toMatchObject({ code: 'unavailable' });
});

test('the same session and socket work again once the database is back', async () => {
  const socket = await host.connect();
  database.cut();
  await expect(guest.join(event)).rejects.toThrow();

  await restoreDatabase();

  expect(await guest.join(event)).toMatchObject({ participation: 'joined' });
  expect(await socket.send(event.conversationId, 'Hello')).toMatchObject({ text: 'Hello' });
});

test('an email whose job lost the database halfway goes out later', async () => {
  const { ctx } = world.server;
  const warn = vi.spyOn(ctx.log, 'warn');
  vi.spyOn(ctx.mailer, 'send').mockImplementationOnce(async () => {
    database.cut();
    throw new Error('The whole network is down');
  });
  await guest.join(event);
  await Promise.allSettled([host.cancelEvent(event)]);
  await expect.poll(() => warn).toHaveBeenCalledWith(expect.stringMatching(/^Failed to fail jobs/));

  await restoreDatabase();
  await sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '6 minutes'`.execute(
    ctx.db,
  );
  await releaseAbandonedJobs.run(ctx);

  expect(await world.mailTo(guest.email)).toHaveLength(1);
});

test('a server recovers by itself when a newer one adds a column', async () => {
  await guest.getEvent(event);

  await sql`alter table events add column mood text`.execute(world.server.ctx.db);

  await expect.poll(() => guest.getEvent(event)).toMatchObject({ id: event.id });
});
