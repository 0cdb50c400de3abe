import { api, appPaths } from '@hereabouts/contract';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { setUpWorld } from '../world';

const world = setUpWorld();
let host, guest, event;

beforeEach(async () => {
  host = await world.member({ displayName: 'Noor' });
  guest = await world.member({ displayName: 'Sam' });
  event = await host.createEvent({ title: 'Rooftop records', visibility: 'private' });
});

async function subjectsMailedTo(member) {
  return (await world.mailTo(member.email)).map(({ subject }) => subject);
}

test('a request reaches the host by socket, push and mail', async () => {
  await host.call(api.registerPushToken, { body: { token: 'noor-phone', platform: 'ios' } });
  const socket = await host.connect();

  await guest.join(event);

  const notice = {
    kind: 'join_requested',
    title: 'Sam asked to join',
    body: 'Sam would like a seat at “Rooftop records”.',
    path: appPaths.requests(event.id),
  };
  expect(await socket.received('notice')).toEqual([notice]);
  expect(await subjectsMailedTo(host)).toEqual([notice.title]);
  expect(world.server.push.sent).toMatchObject([{ token: 'noor-phone', notice }]);
});

test('the host is told once, however often a member asks', async () => {
  await guest.join(event);
  await guest.leave(event);
  await guest.join(event);

  expect(await subjectsMailedTo(host)).toHaveLength(1);
});

test('an approval is mailed once, however often it is repeated', async () => {
  await guest.join(event);

  await host.approve(event, guest);
  await host.approve(event, guest);

  expect(await subjectsMailedTo(guest)).toEqual(['Noor approved your request']);
});

test('a decline is told in the app, and not mailed', async () => {
  await guest.join(event);
  const socket = await guest.connect();

  await host.decline(event, guest);

  expect(await socket.received('notice')).toMatchObject([{ kind: 'request_declined' }]);
  expect(await subjectsMailedTo(guest)).toEqual([]);
});

test('a removal from a public event names it', async () => {
  const picnic = await host.createEvent({ title: 'Picnic' });
  await guest.join(picnic);

  await host.remove(picnic, guest);

  const [mail] = await world.mailTo(guest.email);
  expect(mail.text).toContain('The host removed you from “Picnic”.');
});

test('a mail server that is down delays the mail, and does not fail the request', async () => {
  const { db, mailer } = world.server.ctx;
  const send = vi.spyOn(mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));

  expect(await guest.join(event)).toMatchObject({ participation: 'requested' });
  expect(await subjectsMailedTo(host)).toEqual([]);

  send.mockRestore();
  const skipBackoff = sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())
  `;
  await skipBackoff.execute(db);
  expect(await subjectsMailedTo(host)).toEqual(['Sam asked to join']);
});

test('a join is announced to those who have the event open, and not to everyone', async () => {
  const picnic = await host.createEvent();
  const [watching, elsewhere] = await Promise.all(
    (await world.members(2)).map((member) => member.connect()),
  );
  await watching.ask('event:watch', { eventIds: [picnic.id] });

  await guest.join(picnic);

  expect(await watching.received('event:update')).toEqual([{ eventId: picnic.id }]);
  expect(await elsewhere.received('event:update')).toEqual([]);
});
