import { appPaths } from '@hereabouts/contract';
import { expect } from '@playwright/test';
import { chatsOf, readUpTo, sendNumbered, threeInAChat } from '../support/chat';
import { fill, tap, test } from './fixtures';
import { restingBoxOf, restingMiddleOf } from './measure';

const WHOLLY = { ratio: 1 };

function bubble(page, text) {
  return page.getByLabel(new RegExp(`\\. ${text}\\. \\d+:\\d+`));
}

async function expectCentred(page, text) {
  await expect(page.getByTestId('highlight').locator('..')).toContainText(text);
  const centre = await restingMiddleOf(page.getByLabel('Messages', { exact: true }));
  expect(Math.abs((await restingMiddleOf(bubble(page, text))) - centre)).toBeLessThan(20);
}

async function scrollBy(page, points) {
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, points);
}

/** Leo has read `count` messages by Maya, and Priya's reply to number `quoted`. */
async function openLongChat({ world, openApp }, { count, quoted }) {
  const scene = await threeInAChat(world);
  const { maya, leo, priya, chat } = scene;
  const sent = await sendNumbered(maya, chat, 1, count);
  await readUpTo(leo, await priya.send(chat, { text: 'This one', replyToId: sent[quoted - 1].id }));

  const page = await openApp(leo, { link: appPaths.chat(chat) });
  await expect(bubble(page, 'This one')).toBeInViewport(WHOLLY);
  await restingBoxOf(bubble(page, 'This one'));
  return { ...scene, page };
}

test('a quote far back is reached with one fetch, and down leads to the reply, then the end', async ({
  world,
  openApp,
}) => {
  const { page, priya, chat } = await openLongChat({ world, openApp }, { count: 280, quoted: 50 });
  const fetches = [];
  page.on('request', (request) => request.url().includes('/messages') && fetches.push(request));

  await tap(page, 'Quote of Maya: Message 50');
  await expectCentred(page, 'Message 50');
  expect(fetches).toHaveLength(1);

  await sendNumbered(priya, chat, 281, 340);
  await tap(page, 'Go down, 60 new messages');
  await expectCentred(page, 'This one');

  await tap(page, /^Go down/);
  await expect(bubble(page, 'Message 340')).toBeInViewport(WHOLLY);
  await expect(page.getByRole('button', { name: /^Go down/ })).toBeHidden();
});

test('a quote of a loaded message scrolls there, and sending returns to the end', async ({
  world,
  openApp,
}) => {
  const { page } = await openLongChat({ world, openApp }, { count: 100, quoted: 84 });

  await tap(page, 'Quote of Maya: Message 84');
  await expectCentred(page, 'Message 84');

  await fill(page, 'Message', 'Found it');
  await tap(page, 'Send');
  await expect(bubble(page, 'Found it')).toBeInViewport(WHOLLY);
});

test('a quoted message at the very top of what is loaded is centred too', async ({
  world,
  openApp,
}) => {
  const { page } = await openLongChat({ world, openApp }, { count: 100, quoted: 72 });

  await tap(page, 'Quote of Maya: Message 72');

  await expectCentred(page, 'Message 72');
});

test('a quoted message that is taller than the screen shows its start', async ({
  world,
  openApp,
}) => {
  const { page, maya, chat } = await openLongChat({ world, openApp }, { count: 20, quoted: 1 });
  const recipe = await maya.send(chat, `Recipe${'\nStir'.repeat(80)}`);
  await maya.send(chat, { text: 'Easy', replyToId: recipe.id });

  await tap(page, /^Quote of Maya: Recipe/);

  const original = page.getByText(/^Recipe(\s+Stir){80}/);
  expect((await restingBoxOf(original)).y).toBeGreaterThan(0);
});

test('at the end, the list follows a burst of messages', async ({ world, openApp }) => {
  const { page, maya, chat } = await openLongChat({ world, openApp }, { count: 40, quoted: 1 });

  await maya.send(chat, { photoUrl: await maya.upload('chat') });
  await sendNumbered(maya, chat, 41, 60);

  await expect(bubble(page, 'Message 60')).toBeInViewport(WHOLLY);
});

test('arriving messages and photos do not move what one is reading', async ({ world, openApp }) => {
  const { page, maya, chat } = await openLongChat({ world, openApp }, { count: 40, quoted: 1 });
  await scrollBy(page, -300);
  await expect(bubble(page, 'This one')).not.toBeInViewport();
  const place = await restingMiddleOf(bubble(page, 'Message 30'));

  await maya.send(chat, { photoUrl: await maya.upload('chat') });
  await maya.send(chat, 'Our table');

  await expect(page.getByText('2 new')).toBeVisible();
  expect(await restingMiddleOf(bubble(page, 'Message 30'))).toBe(place);
});

test('older messages load above without moving what one is reading', async ({ world, openApp }) => {
  const { page } = await openLongChat({ world, openApp }, { count: 100, quoted: 1 });
  const olderPage = new Promise((resolve) => page.route(/before=/, resolve, { times: 1 }));
  await scrollBy(page, -3000);
  await expect(page.getByLabel('Loading older messages')).toBeInViewport();
  const place = await restingMiddleOf(bubble(page, 'Message 75'));

  await (await olderPage).continue();

  await expect(bubble(page, 'Message 71')).toBeAttached();
  expect(Math.abs((await restingMiddleOf(bubble(page, 'Message 75'))) - place)).toBeLessThan(2);
});

test('a chat too short to scroll shows all of itself, and counts as read', async ({
  world,
  openApp,
}) => {
  const { maya, leo, chat } = await threeInAChat(world);
  await readUpTo(leo, (await sendNumbered(maya, chat, 1, 10))[8]);

  const page = await openApp(leo, { link: appPaths.chat(chat) });

  await expect(bubble(page, 'Message 1')).toBeInViewport(WHOLLY);
  await expect.poll(() => chatsOf(leo)).toMatchObject([{ unreadCount: 0 }]);
});

test('dragging a bubble to the left replies to it', async ({ world, openApp }) => {
  const { page } = await openLongChat({ world, openApp }, { count: 3, quoted: 1 });
  const y = await restingMiddleOf(bubble(page, 'Message 3'));

  await page.mouse.move(160, y);
  await page.mouse.down();
  await page.mouse.move(50, y + 3, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Replying to Maya')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeFocused();
});

test('a double tap zooms a photo in the viewer', async ({ world, openApp }) => {
  const { page, maya, chat } = await openLongChat({ world, openApp }, { count: 1, quoted: 1 });
  await maya.send(chat, { photoUrl: await maya.upload('chat') });
  await tap(page, 'Open photo');
  const photo = page.getByRole('img', { name: 'Photo, full screen' });
  await expect(photo).toBeVisible();

  await page.mouse.dblclick(195, 422);

  await expect.poll(async () => (await restingBoxOf(photo)).width).toBeCloseTo(390 * 2.5);
});
