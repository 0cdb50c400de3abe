import { api } from '@hereabouts/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { chatBetween, chatsOf, historyOf, textsSeenBy } from '../../support/chat';
import { suspend } from '../../support/safety';
import { setUpWorld } from '../world';

const world = setUpWorld();
let maya, leo, chat;

beforeEach(async () => {
  maya = await world.member({ displayName: 'Maya' });
  leo = await world.member({ displayName: 'Leo' });
  chat = await chatBetween(maya, leo);
});

function unfriend() {
  return maya.call(api.unfriend, { params: { id: leo.id } });
}

test('an empty direct chat can be opened, but is not listed', async () => {
  const opened = await leo.call(api.getConversation, { params: { id: chat } });

  expect(opened).toMatchObject({ type: 'direct', readOnlyReason: null, lastMessage: null });
  expect(await chatsOf(leo)).toEqual([]);
});

test('the first message lists it for each under the other’s name', async () => {
  await maya.send(chat, 'Hello');

  expect(await chatsOf(leo)).toMatchObject([{ title: 'Maya', unreadCount: 1 }]);
  expect(await chatsOf(maya)).toMatchObject([{ title: 'Leo', unreadCount: 0 }]);
});

test('no third member can read it', async () => {
  const stranger = await world.member();

  await expect(historyOf(stranger, chat)).rejects.toMatchObject({ code: 'chat_not_available' });
});

describe('after a first message', () => {
  beforeEach(() => maya.send(chat, 'Hello'));

  test('unfriending makes it read-only', async () => {
    await unfriend();

    await expect(leo.send(chat, 'Why?')).rejects.toMatchObject({ code: 'chat_read_only' });
    expect(await chatsOf(leo)).toMatchObject([{ readOnlyReason: 'unfriended' }]);
  });

  test('a new friendship goes on in the same chat', async () => {
    await unfriend();

    await leo.send(await chatBetween(leo, maya), 'Hello again');

    expect(await textsSeenBy(maya, chat)).toEqual(['Hello', 'Hello again']);
  });

  test('a blocked member is told only that it is not available', async () => {
    await maya.block(leo);

    await expect(leo.send(chat, 'Why?')).rejects.toMatchObject({ code: 'chat_not_available' });
  });

  test('a suspension hides it', async () => {
    await suspend(maya);

    expect(await chatsOf(leo)).toEqual([]);
  });

  test('a deleted account leaves it read-only, under "Deleted user"', async () => {
    await maya.call(api.deleteMe);

    expect(await chatsOf(leo)).toMatchObject([
      { title: 'Deleted user', readOnlyReason: 'deleted' },
    ]);
  });
});
