import { api } from '@hereabouts/contract';
import { authorize } from '@hereabouts/server/src/core/sessions';
import { storePhoto } from '@hereabouts/server/src/features/media/photos';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { eventWith, historyOf } from '../../support/chat';
import { openProfile } from '../../support/people';
import { sendSelfie } from '../../support/safety';
import { setUpWorld } from '../world';
import { idsInPeople, photoFilesIn } from './views';

const world = setUpWorld();
let leaver, other;

beforeEach(async () => {
  leaver = await world.member({
    displayName: 'Quentin',
    bio: 'Beekeeper',
    birthDate: '1981-02-03',
  });
  other = await world.member();
});

async function tablesThatHold(text) {
  const { db } = world.server.ctx;
  const names = [];
  for (const { schema, name } of await db.introspection.getTables()) {
    const matches = sql`select from ${sql.id(schema, name)} as t where strpos(t::text, ${text}) > 0`;
    if ((await matches.execute(db)).rows.length > 0) names.push(name);
  }
  return names;
}

test('the session and its socket end', async () => {
  const socket = await leaver.connect();

  await leaver.call(api.deleteMe);

  await expect(leaver.call(api.getMe)).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => socket.io.connected).toBe(false);
});

test('the profile is gone, from People too', async () => {
  await leaver.call(api.deleteMe);

  await expect(openProfile(other, leaver)).rejects.toMatchObject({ status: 404 });
  expect(await idsInPeople(other)).toEqual([]);
});

test('no table keeps the name, bio, birth date, email or a request’s note', async () => {
  const { id } = await leaver.join(await other.createEvent({ visibility: 'private' }));
  await leaver.call(api.setRequestNote, { params: { id }, body: { note: 'I bring honey' } });
  await eventWith(leaver, other);

  await leaver.call(api.deleteMe);
  await world.finishJobs();

  for (const detail of ['Quentin', 'Beekeeper', '1981-02-03', leaver.email, 'I bring honey']) {
    expect(await tablesThatHold(detail), detail).toEqual([]);
  }
});

test('location, visits and friend links go', async () => {
  await leaver.befriend(other);
  await openProfile(other, leaver);
  await openProfile(leaver, other);

  await leaver.call(api.deleteMe);
  await world.finishJobs();

  expect(await tablesThatHold(leaver.id)).toEqual([
    'conversation_members',
    'conversations',
    'users',
  ]);
});

test('every photo file goes', async () => {
  await leaver.updateMe({ photoUrls: [await leaver.upload('profile')] });
  const event = await leaver.createEvent({ coverUrl: await leaver.upload('cover') });
  await leaver.send(event.conversationId, { photoUrl: await leaver.upload('chat') });
  await sendSelfie(leaver);
  await leaver.upload('chat');

  await leaver.call(api.deleteMe);

  expect(await photoFilesIn(world)).toEqual([]);
});

test('messages stay under "Deleted user", in quotes too', async () => {
  const { conversationId } = await eventWith(other, leaver);
  const original = await leaver.send(conversationId, 'North bank?');
  await other.send(conversationId, { text: 'South', replyToId: original.id });

  await leaver.call(api.deleteMe);

  const sender = { displayName: 'Deleted user', deleted: true };
  expect(await historyOf(other, conversationId)).toMatchObject([
    { text: 'North bank?', sender },
    { replyPreview: 'North bank?', replyTo: { sender } },
  ]);
});

test('hosted events are cancelled, and their guests told', async () => {
  const event = await eventWith(leaver, other);

  await leaver.call(api.deleteMe);

  expect(await other.getEvent(event)).toMatchObject({ status: 'cancelled' });
  expect(await world.mailTo(other.email)).toMatchObject([
    { subject: expect.stringMatching(/cancelled/i) },
  ]);
});

test('seats are freed', async () => {
  const event = await eventWith(other, leaver);

  await leaver.call(api.deleteMe);

  expect((await other.getEvent(event)).participantCount).toBe(1);
});

test('two members who are each other’s guests can leave at the same moment', async () => {
  await eventWith(leaver, other);
  await eventWith(other, leaver);

  await Promise.all([leaver.call(api.deleteMe), other.call(api.deleteMe)]);

  expect(await idsInPeople(await world.member())).toEqual([]);
});

test('an account can be deleted before onboarding, with its photo', async () => {
  const newcomer = await world.member({ onboarded: false });
  await newcomer.upload('profile');

  await newcomer.call(api.deleteMe);

  expect(await tablesThatHold(newcomer.email)).toEqual([]);
  expect(await photoFilesIn(world)).toEqual([]);
});

test('an upload that the deletion overtakes is refused as signed out', async () => {
  const { ctx } = world.server;
  const { accountId } = await authorize(ctx, leaver.token, 'account');

  await leaver.call(api.deleteMe);

  const upload = storePhoto(ctx, await world.jpeg(), { accountId, purpose: 'chat' });
  await expect(upload).rejects.toMatchObject({ code: 'signed_out' });
});

test('the same address can start afresh', async () => {
  await leaver.call(api.deleteMe);

  const returner = await world.member({ email: leaver.email });

  expect(returner.id).not.toBe(leaver.id);
});
