import { beforeEach, describe, expect, test } from 'vitest';
import { chatsOf, eventWith, readUpTo, sendNumbered, threeInAChat } from '../../support/chat';
import { suspend } from '../../support/safety';
import { DAY } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let maya, leo, priya, event, chat, first, second, third;

beforeEach(async () => {
  ({ maya, leo, priya, event, chat } = await threeInAChat(world));
  [first, second, third] = await sendNumbered(maya, chat, 1, 3);
});

async function unreadOf(member) {
  return (await chatsOf(member))[0].unreadCount;
}

describe('the list', () => {
  async function idsListedFor(member) {
    return (await chatsOf(member)).map(({ id }) => id);
  }

  test('puts a chat that was just joined first', async () => {
    const { conversationId: joined } = await eventWith(maya, leo);

    expect(await idsListedFor(leo)).toEqual([joined, chat]);
  });

  test('puts the chat with the newest message first', async () => {
    const { conversationId: joined } = await eventWith(maya, leo);

    await priya.send(chat, 'Hello');

    expect(await idsListedFor(leo)).toEqual([chat, joined]);
  });

  test('is not reordered by a blocked member’s message', async () => {
    const { conversationId: joined } = await eventWith(maya, leo);
    await leo.block(priya);

    await priya.send(chat, 'Hello');

    expect(await idsListedFor(leo)).toEqual([joined, chat]);
  });

  test('shows and counts nothing by a suspended member', async () => {
    await priya.send(chat, 'Buy now');

    await suspend(priya);

    expect(await chatsOf(leo)).toMatchObject([{ unreadCount: 3, lastMessage: { id: third.id } }]);
  });
});

describe('unread', () => {
  test('leaves out one’s own messages', async () => {
    expect(await unreadOf(maya)).toBe(0);
  });

  test('is what lies past the marker', async () => {
    await readUpTo(leo, second);

    expect(await unreadOf(leo)).toBe(1);
  });

  test('does not come back when an older marker arrives late', async () => {
    await readUpTo(leo, third);
    await readUpTo(leo, first);

    expect(await unreadOf(leo)).toBe(0);
  });

  test('cannot be cleared ahead of time', async () => {
    await readUpTo(leo, { conversationId: chat, seq: 1000 });

    await maya.send(chat, 'One more');

    expect(await unreadOf(leo)).toBe(1);
  });

  test('clears on the member’s other phone too', async () => {
    const otherPhone = await leo.connect();

    await readUpTo(leo, third);

    expect(await otherPhone.received('message:read')).toMatchObject([{ userId: leo.id, seq: 3 }]);
  });
});

describe('read markers', () => {
  let premium;

  beforeEach(async () => {
    premium = await world.member({ premium: true });
    await premium.join(event);
  });

  async function openAs(member) {
    const socket = await member.connect();
    return { socket, ...(await socket.ask('conversation:join', { conversationId: chat })) };
  }

  test('of free members are given to a premium member', async () => {
    await readUpTo(leo, second);

    expect(await openAs(premium)).toMatchObject({
      seq: 3,
      readMarkers: [{ userId: leo.id, seq: 2 }],
    });
  });

  test('move live for a premium member who has the chat open', async () => {
    const { socket } = await openAs(premium);

    await readUpTo(leo, third);

    expect(await socket.received('message:read')).toMatchObject([{ userId: leo.id, seq: 3 }]);
  });

  test('reach no free member', async () => {
    await readUpTo(leo, second);
    const { socket, readMarkers } = await openAs(maya);

    await readUpTo(leo, third);

    expect(readMarkers).toEqual([]);
    expect(await socket.received('message:read')).toEqual([]);
  });

  test('stop when premium lapses, also on an open socket', async () => {
    const { socket } = await openAs(premium);
    await world.advanceClock(31 * DAY);

    await readUpTo(leo, third);

    expect(await socket.received('message:read')).toEqual([]);
  });

  test('count a newcomer only once they have looked', async () => {
    const newcomer = await world.member();
    await newcomer.join(event);
    expect((await openAs(premium)).readMarkers).toEqual([]);

    await readUpTo(newcomer, third);

    expect((await openAs(premium)).readMarkers).toEqual([{ userId: newcomer.id, seq: 3 }]);
  });
});
