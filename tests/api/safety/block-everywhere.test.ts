import { api } from '@hereabouts/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { chatsOf, eventWith, historyOf, textsSeenBy } from '../../support/chat';
import { openProfile } from '../../support/people';
import { setUpWorld } from '../world';
import { directChatOf, idsInPeople, pinsSeenBy } from './views';

const world = setUpWorld();
let viewer, other, host;

beforeEach(async () => {
  [viewer, other, host] = await world.members(3, { premium: true });
});

async function sharedChat() {
  return (await eventWith(host, viewer, other)).conversationId;
}

describe.each([
  ['the blocker', () => viewer.block(other)],
  ['the blocked member', () => other.block(viewer)],
])('for %s, the other is gone from', (_, block) => {
  test('their profile', async () => {
    await block();

    await expect(openProfile(viewer, other)).rejects.toMatchObject({ status: 404 });
  });

  test('their photos', async () => {
    const face = await other.upload('profile');
    await other.updateMe({ photoUrls: [face] });
    const { photoUrl } = await other.send(await sharedChat(), {
      photoUrl: await other.upload('chat'),
    });

    await block();

    expect([await viewer.canLoad(face), await viewer.canLoad(photoUrl)]).toEqual([false, false]);
  });

  test('People', async () => {
    await block();

    expect(await idsInPeople(viewer)).toEqual([host.id]);
  });

  test('the map', async () => {
    await other.createEvent();
    const { id } = await host.createEvent();

    await block();

    expect(await pinsSeenBy(viewer)).toMatchObject([{ id }]);
  });

  test('their event’s page', async () => {
    const event = await other.createEvent();

    await block();

    await expect(viewer.getEvent(event)).rejects.toMatchObject({ status: 404 });
  });

  test('an event’s faces, though not from its seat count', async () => {
    const event = await eventWith(host, viewer, other);

    await block();

    expect(await viewer.getEvent(event)).toMatchObject({
      participants: [{ id: viewer.id }, { id: host.id }],
      participantCount: 3,
    });
  });

  test('guest lists', async () => {
    const { id } = await eventWith(host, viewer, other);

    await block();

    const { participants } = await viewer.call(api.getParticipants, { params: { id } });
    expect(participants.map(({ member }) => member.id)).toEqual([host.id, viewer.id]);
  });

  test('a chat’s history', async () => {
    const chat = await sharedChat();
    await host.send(chat, 'Welcome');
    await other.send(chat, 'Hello');

    await block();

    expect(await textsSeenBy(viewer, chat)).toEqual(['Welcome']);
  });

  test('live messages', async () => {
    const chat = await sharedChat();
    const socket = await viewer.connect();
    await block();

    await other.send(chat, 'Hello');
    await host.send(chat, 'Welcome');

    expect(await socket.received('message:new')).toMatchObject([{ text: 'Welcome' }]);
  });

  test('quotes, live and in history', async () => {
    const chat = await sharedChat();
    const socket = await viewer.connect();
    const original = await other.send(chat, 'North bank?');
    await block();

    await host.send(chat, { text: 'South', replyToId: original.id });

    const reply = { text: 'South', replyPreview: null, replyTo: null };
    expect((await socket.received('message:new')).at(-1)).toMatchObject(reply);
    expect(await historyOf(viewer, chat)).toMatchObject([reply]);
  });

  test('unread counts and the last line in Chats', async () => {
    const chat = await sharedChat();
    await host.send(chat, 'Welcome');
    await other.send(chat, 'Hello');

    await block();

    expect(await chatsOf(viewer)).toMatchObject([
      { unreadCount: 1, lastMessage: { text: 'Welcome' } },
    ]);
  });

  test('read receipts, stored and live', async () => {
    const conversationId = await sharedChat();
    const [own, theirs] = await Promise.all([viewer.connect(), other.connect()]);
    await theirs.ask('message:read', await own.send(conversationId, 'One'));
    await block();

    const { readMarkers } = await own.ask('conversation:join', { conversationId });
    await theirs.ask('message:read', await host.send(conversationId, 'Two'));

    const readers = [...readMarkers, ...(await own.received('message:read'))];
    expect(readers.map(({ userId }) => userId)).not.toContain(other.id);
  });

  test('visitors', async () => {
    await openProfile(other, viewer);
    await openProfile(host, viewer);

    await block();

    expect(await viewer.call(api.getVisitors)).toMatchObject({
      visitors: [{ member: { id: host.id } }],
      weekCount: 1,
    });
  });

  test('mutual friends', async () => {
    await other.befriend(viewer);
    await other.befriend(host);

    await block();

    expect((await openProfile(viewer, host)).mutualFriends).toEqual([]);
  });

  test('friends', async () => {
    await viewer.befriend(other);

    await block();

    expect(await viewer.call(api.getFriends)).toMatchObject({ friends: [] });
  });

  test('direct chats', async () => {
    await viewer.befriend(other);
    const { conversationId } = await openProfile(viewer, other);
    await other.send(conversationId, 'Hello');

    await block();

    expect(await directChatOf(viewer)).toBeUndefined();
    await expect(viewer.send(conversationId, 'Hello?')).rejects.toMatchObject({
      code: 'chat_not_available',
    });
  });

  test('notifications', async () => {
    const chat = await sharedChat();
    await viewer.call(api.registerPushToken, { body: { token: 'phone', platform: 'ios' } });
    await block();

    await other.send(chat, 'Hello');
    await world.finishJobs();
    await host.send(chat, 'Welcome');
    await world.finishJobs();

    expect(world.server.push.sent).toMatchObject([
      { notice: { body: expect.stringContaining('Welcome') } },
    ]);
  });
});
