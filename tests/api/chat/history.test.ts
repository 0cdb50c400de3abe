import { beforeEach, describe, expect, test } from 'vitest';
import {
  chatsOf,
  historyOf,
  pageOf,
  range,
  sendNumbered,
  textsSeenBy,
  threeInAChat,
} from '../../support/chat';
import { DAY } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let maya, leo, priya, event, chat;

beforeEach(async () => {
  ({ maya, leo, priya, event, chat } = await threeInAChat(world));
});

async function numbersIn(query) {
  const { messages, ...ends } = await pageOf(leo, chat, query);
  return { seqs: messages.map(({ seq }) => seq), ...ends };
}

test.each([
  [{}, { seqs: range(21, 50), hasOlder: true, hasNewer: false }],
  [{ before: 31 }, { seqs: range(1, 30), hasOlder: false, hasNewer: true }],
  [{ after: 10 }, { seqs: range(11, 40), hasOlder: true, hasNewer: true }],
  [{ after: 50 }, { seqs: [], hasOlder: true, hasNewer: false }],
  [{ around: 20 }, { seqs: range(6, 35), hasOlder: true, hasNewer: true }],
  [{ around: 5 }, { seqs: range(1, 20), hasOlder: false, hasNewer: true }],
])('of 50 messages, the page for %o has its own and knows its ends', async (query, page) => {
  await sendNumbered(maya, chat, 1, 50);

  expect(await numbersIn(query)).toEqual(page);
});

test('a hidden sender’s messages neither shorten a page nor promise another', async () => {
  for (const member of [priya, maya, priya, maya, priya]) await member.send(chat, 'Hello');

  await leo.block(priya);

  expect(await numbersIn({ limit: 2 })).toEqual({ seqs: [2, 4], hasOlder: false, hasNewer: false });
});

test.each([
  { before: 5, after: 1 },
  { before: 'x' },
  { after: -1 },
  { around: 2 ** 31 },
  { limit: 201 },
])('the query %o is refused', async (query) => {
  await expect(pageOf(leo, chat, query)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a newcomer reads the whole history, and none of it is unread', async () => {
  await maya.send(chat, 'Table is booked');
  const newcomer = await world.member();

  await newcomer.join(event);

  expect(await textsSeenBy(newcomer, chat)).toEqual(['Table is booked']);
  expect(await chatsOf(newcomer)).toMatchObject([{ unreadCount: 0 }]);
});

describe.each([
  ['left', () => leo.leave(event)],
  ['was removed', () => maya.remove(event, leo)],
  ['blocked the host after the event', () => world.advanceClock(DAY).then(() => leo.block(maya))],
])('someone who %s', (_, goOut) => {
  const REFUSED = { code: 'chat_not_available' };
  let socket, photo;

  beforeEach(async () => {
    photo = await priya.send(chat, { photoUrl: await priya.upload('chat') });
    socket = await leo.connect();
    await socket.ask('conversation:join', { conversationId: chat });
    await goOut();
  });

  test('cannot read', async () => {
    await expect(historyOf(leo, chat)).rejects.toMatchObject(REFUSED);
    expect(await chatsOf(leo)).toEqual([]);
  });

  test('cannot send', async () => {
    await expect(socket.send(chat, 'Still here')).rejects.toMatchObject(REFUSED);
  });

  test('receives nothing on the socket that they had open', async () => {
    await priya.send(chat, 'Now we can talk');

    expect(await socket.received('message:new')).toEqual([]);
  });

  test('cannot load the chat’s photos', async () => {
    expect(await leo.canLoad(photo.photoUrl)).toBe(false);
  });
});
