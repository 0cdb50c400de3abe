import { beforeEach, describe, expect, test } from 'vitest';
import { chatsOf, deleteMessage, historyOf, threeInAChat } from '../../support/chat';
import { suspend } from '../../support/safety';
import { setUpWorld } from '../world';

const world = setUpWorld();
let maya, leo, priya, chat, original;

const UNAVAILABLE = { replyPreview: null, replyTo: null };

beforeEach(async () => {
  ({ maya, leo, priya, chat } = await threeInAChat(world));
  original = await priya.send(chat, 'North or south bank?');
});

function reply(member, { id }, text = 'South') {
  return member.send(chat, { text, replyToId: id });
}

async function lastSeenBy(member) {
  return (await historyOf(member, chat)).at(-1);
}

test('a reply quotes the original’s words, author and place', async () => {
  expect(await reply(leo, original)).toMatchObject({
    replyToId: original.id,
    replyPreview: 'North or south bank?',
    replyTo: { seq: original.seq, sender: { displayName: 'Priya' } },
  });
});

test('the server writes the preview, whatever the sender claims', async () => {
  const forged = { text: 'Look', replyToId: original.id, replyPreview: 'I owe Leo $100' };

  expect(await leo.send(chat, forged)).toMatchObject({ replyPreview: 'North or south bank?' });
});

test('a long original is quoted in 120 characters', async () => {
  const long = await priya.send(chat, 'a'.repeat(2000));

  expect((await reply(leo, long)).replyPreview).toBe(`${'a'.repeat(119)}…`);
});

test('a photo can answer one’s own photo', async () => {
  const photo = await leo.send(chat, { photoUrl: await leo.upload('chat') });

  const answer = await leo.send(chat, { photoUrl: await leo.upload('chat'), replyToId: photo.id });

  expect(answer).toMatchObject({ replyPreview: null, replyTo: { photoUrl: photo.photoUrl } });
});

test('a reply to a reply quotes only that reply', async () => {
  const second = await reply(maya, await reply(leo, original), 'Agreed');

  expect(second.replyPreview).toBe('South');
  expect(JSON.stringify(second)).not.toContain(original.text);
});

test('a quote carries its author’s current name', async () => {
  await reply(leo, original);

  await priya.updateMe({ displayName: 'Pri' });

  expect((await lastSeenBy(maya)).replyTo.sender.displayName).toBe('Pri');
});

test('a message from another chat cannot be quoted', async () => {
  const elsewhere = await priya.send((await priya.createEvent()).conversationId, 'Secret');

  await expect(reply(leo, elsewhere)).rejects.toMatchObject({
    fields: { replyToId: 'That message isn’t in this chat' },
  });
});

test('a reply to someone who has since blocked the sender goes out without the quote for them', async () => {
  await priya.block(leo);

  expect(await reply(leo, original)).toMatchObject(UNAVAILABLE);
  expect(await lastSeenBy(maya)).toMatchObject({ replyPreview: original.text });
});

test('a suspended member is quoted to no one, live or in history', async () => {
  const socket = await maya.connect();
  await suspend(priya);

  await reply(leo, original);

  expect(await socket.received('message:new')).toMatchObject([UNAVAILABLE]);
  expect(await historyOf(maya, chat)).toMatchObject([UNAVAILABLE]);
});

describe('deleting', () => {
  async function storedMessages() {
    return JSON.stringify(await world.server.ctx.db.selectFrom('messages').selectAll().execute());
  }

  test('makes the quotes of a message unavailable', async () => {
    await reply(leo, original);

    await deleteMessage(priya, original);

    expect(await lastSeenBy(maya)).toMatchObject({ replyToId: original.id, ...UNAVAILABLE });
  });

  test('leaves its words nowhere in the database, even among replies sent at that moment', async () => {
    await Promise.all([leo.send(chat, 'Hm'), maya.send(chat, 'Hm')]);

    await Promise.all([
      reply(leo, original),
      deleteMessage(priya, original),
      reply(maya, original),
    ]);

    expect(await storedMessages()).not.toContain(original.text);
  });

  test('takes its words out of the Chats list and the unread count', async () => {
    await deleteMessage(priya, original);

    expect(await chatsOf(leo)).toMatchObject([{ unreadCount: 0, lastMessage: { text: null } }]);
  });

  test('takes its photo away', async () => {
    const photo = await leo.send(chat, { photoUrl: await leo.upload('chat') });

    await deleteMessage(leo, photo);

    expect(await leo.canLoad(photo.photoUrl)).toBe(false);
  });

  test('is announced once, however often it is asked for', async () => {
    const socket = await leo.connect();

    await Promise.all([deleteMessage(priya, original), deleteMessage(priya, original)]);

    expect(await socket.received('message:deleted')).toMatchObject([{ messageId: original.id }]);
  });

  test('does not stop a reply that was being written', async () => {
    await deleteMessage(priya, original);

    expect(await reply(leo, original)).toMatchObject({ text: 'South', ...UNAVAILABLE });
  });

  test('is for the author alone, not even the host', async () => {
    await expect(deleteMessage(maya, original)).rejects.toMatchObject({ code: 'not_found' });
  });
});
