import { api } from '@hereabouts/contract';
import { beforeEach, expect, test } from 'vitest';
import { setUpWorld } from '../world';

const world = setUpWorld();
let host, guest;

async function cancelJoinedEvent(fields) {
  const event = await host.createEvent(fields);
  await guest.join(event);
  return host.cancelEvent(event);
}

beforeEach(async () => {
  [host, guest] = await world.members(2);
});

test('a cancellation is emailed with a link to the event', async () => {
  const event = await cancelJoinedEvent({ title: 'Picnic' });

  expect(await world.mailTo(guest.email)).toMatchObject([
    {
      subject: 'Picnic was cancelled',
      text: expect.stringContaining(`https://hereabouts.test/e/${event.id}\n`),
    },
  ]);
});

test('the link in a request’s email leads to the host’s Requests screen', async () => {
  const event = await host.createEvent({ visibility: 'private' });
  await guest.join(event);
  const [mail] = await world.mailTo(host.email);

  const page = await world.guest.http.get(mail.text.match(/https:\/\/hereabouts\.test(\S+)/)[1]);

  expect(page.data).toContain(`href="hereabouts://e/${event.id}/requests"`);
});

test('a title in any script, with markup, reaches the subject as it was typed', async () => {
  await cancelJoinedEvent({ title: '<b>Café</b> 東京 🌮' });

  expect(await world.mailTo(guest.email)).toMatchObject([
    { subject: '<b>Café</b> 東京 🌮 was cancelled' },
  ]);
});

test('the switch in Settings turns these emails off', async () => {
  await guest.updateMe({ emailNotices: false });

  await cancelJoinedEvent();

  expect(await world.mailTo(guest.email)).toEqual([]);
});

test('that switch does not hold back a sign-in code', async () => {
  await guest.updateMe({ emailNotices: false });

  await world.guest.call(api.startEmailSignIn, { body: { email: guest.email } });

  expect(await world.mailTo(guest.email)).toHaveLength(1);
});

test('sleep mode does not hold back email', async () => {
  await guest.updateMe({ sleepMode: true });

  await cancelJoinedEvent();

  expect(await world.mailTo(guest.email)).toHaveLength(1);
});

test('a friend request is not worth an email', async () => {
  await host.call(api.requestFriend, { body: { userId: guest.id } });

  expect(await world.mailTo(guest.email)).toEqual([]);
});
