import { api, appPaths } from '@hereabouts/contract';
import { beforeEach, expect, test } from 'vitest';
import { chatBetween, threeInAChat } from '../../support/chat';
import { setUpWorld } from '../world';

const world = setUpWorld();
let maya, leo, chat;

beforeEach(async () => {
  ({ maya, leo, chat } = await threeInAChat(world));
  for (const member of [maya, leo]) {
    await member.call(api.registerPushToken, {
      body: { token: member.displayName, platform: 'ios' },
    });
  }
});

async function pushes() {
  await world.finishJobs();
  return world.server.push.sent.filter(({ notice }) => notice.kind === 'message');
}

test('a message is pushed to the others, under the event’s title', async () => {
  await maya.send(chat, 'Table is booked');

  expect(await pushes()).toMatchObject([
    {
      token: 'Leo',
      notice: {
        title: 'Tacos by the river',
        body: 'Maya: Table is booked',
        path: appPaths.chat(chat),
      },
    },
  ]);
});

test('a photo in a direct chat is pushed under the sender’s name', async () => {
  await maya.send(await chatBetween(maya, leo), { photoUrl: await maya.upload('chat') });

  expect(await pushes()).toMatchObject([{ notice: { title: 'Maya', body: 'Photo' } }]);
});

test('a resent message is pushed once', async () => {
  await maya.send(chat, { clientId: 'once', text: 'Hello' });
  await maya.send(chat, { clientId: 'once', text: 'Hello' });

  expect(await pushes()).toHaveLength(1);
});

test('a message makes no toast and no email', async () => {
  const socket = await leo.connect();

  await maya.send(chat, 'Hello');

  expect(await socket.received('notice')).toEqual([]);
  expect(await world.mailTo(leo.email)).toEqual([]);
});
