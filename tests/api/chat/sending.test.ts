import { beforeEach, describe, expect, test } from 'vitest';
import { chatsOf, range, sendNumbered, textsSeenBy, threeInAChat } from '../../support/chat';
import { DAY, HOUR } from '../../support/time';
import { setUpWorld } from '../world';

// As in a release, where plain text is stored without a transaction.
const world = setUpWorld({ outside: { pushSender: null } });
let maya, leo, event, chat;

beforeEach(async () => {
  ({ maya, leo, event, chat } = await threeInAChat(world));
});

test('the others receive the message that the sender is acked', async () => {
  const socket = await leo.connect();

  const message = await maya.send(chat, 'Table is booked');

  expect(message).toMatchObject({ seq: 1, text: 'Table is booked', senderId: maya.id });
  expect(await socket.received('message:new')).toEqual([message]);
});

test('messages sent at once get every number once', async () => {
  const sent = await Promise.all([sendNumbered(maya, chat, 1, 20), sendNumbered(leo, chat, 1, 20)]);

  const numbers = sent.flat().map(({ seq }) => seq);
  expect(numbers.sort((a, b) => a - b)).toEqual(range(1, 40));
});

describe('a repeated clientId', () => {
  const hello = { clientId: 'once', text: 'Hello' };

  test('returns the first message and tells no one again', async () => {
    const socket = await leo.connect();
    const first = await maya.send(chat, hello);

    expect(await maya.send(chat, hello)).toEqual(first);
    expect(await socket.received('message:new')).toHaveLength(1);
  });

  test('stores one message when it comes on several connections at once', async () => {
    const sockets = await Promise.all(range(1, 5).map(() => maya.connect()));

    await Promise.all(sockets.map((socket) => socket.send(chat, hello)));

    expect(await textsSeenBy(leo, chat)).toEqual(['Hello']);
  });

  test('is still acked after the chat has closed', async () => {
    const first = await leo.send(chat, hello);
    await maya.cancelEvent(event);

    expect(await leo.send(chat, hello)).toEqual(first);
  });

  test('from another member is another message', async () => {
    await maya.send(chat, hello);
    await leo.send(chat, hello);

    expect(await textsSeenBy(leo, chat)).toEqual(['Hello', 'Hello']);
  });
});

describe('text', () => {
  test.each([
    ['2,000 emoji', '🌮'.repeat(2000)],
    ['line breaks', 'One\n\nTwo'],
    ['quotes and markup', `'); drop table messages; -- <b>"hi"</b> \\ $1`],
  ])('is kept as typed: %s', async (_, text) => {
    await maya.send(chat, text);

    expect(await textsSeenBy(leo, chat)).toEqual([text]);
  });

  test.each([
    ['only white space', ' \n\u200b ', 'Write a message or add a photo'],
    ['2,001 characters', 'a'.repeat(2001), 'Use 2000 characters or fewer'],
  ])('is refused: %s', async (_, text, problem) => {
    await expect(maya.send(chat, text)).rejects.toMatchObject({ fields: { text: problem } });
  });
});

describe('a photo', () => {
  test('comes with its shape, and the others can load it', async () => {
    const photoUrl = await maya.upload('chat', await world.jpeg({ width: 900, height: 600 }));

    const message = await maya.send(chat, { photoUrl });

    expect(message).toMatchObject({ text: null, photoUrl, photoAspect: 1.5 });
    expect(await leo.canLoad(photoUrl)).toBe(true);
  });

  test('that someone else uploaded is refused, and leaves no message', async () => {
    const photoUrl = await leo.upload('chat');

    await expect(maya.send(chat, { photoUrl })).rejects.toMatchObject({
      code: 'photo_not_attachable',
    });
    expect(await textsSeenBy(leo, chat)).toEqual([]);
  });
});

describe('an event’s chat', () => {
  const UNTIL_THE_END = 5 * HOUR;

  test('takes messages for seven days after the end', async () => {
    await world.advanceClock(UNTIL_THE_END + 7 * DAY - HOUR);

    expect(await leo.send(chat, 'That was fun')).toMatchObject({ seq: 1 });
  });

  test('is read-only after those seven days', async () => {
    await leo.send(chat, 'That was fun');
    await world.advanceClock(UNTIL_THE_END + 7 * DAY);

    await expect(leo.send(chat, 'Again?')).rejects.toMatchObject({ code: 'chat_read_only' });
    expect(await chatsOf(leo)).toMatchObject([{ readOnlyReason: 'ended' }]);
    expect(await textsSeenBy(leo, chat)).toEqual(['That was fun']);
  });

  test('closes at once when the event is cancelled, and says so', async () => {
    await maya.cancelEvent(event);

    await expect(leo.send(chat, 'Why?')).rejects.toThrow(
      'This event was cancelled, so its chat is read-only.',
    );
  });
});
