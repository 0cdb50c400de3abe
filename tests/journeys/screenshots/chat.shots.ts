import { appPaths } from '@hereabouts/contract';
import { expect } from '@playwright/test';
import { chatBetween, deleteMessage, eventWith, readUpTo, sendNumbered } from '../../support/chat';
import { fill, tap, test } from '../fixtures';
import { shoot } from './shoot';

const LONG_PRESS = { delay: 700 };

function membersCalled(world, ...names) {
  return Promise.all(names.map((displayName) => world.member({ displayName })));
}

async function attachPhoto(page, world) {
  await tap(page, 'Add a photo');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose from library');
  const buffer = await world.jpeg({ background: '#FB923C' });
  await (await chooser).setFiles({ name: 'tacos.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByText('Photo ready to send')).toBeVisible();
}

test('replying', async ({ world, openApp }) => {
  const sam = await world.member({ displayName: 'Sam', premium: true });
  const [maya, leo, priya] = await membersCalled(world, 'Maya', 'Leo', 'Priya');
  const { conversationId: chat } = await eventWith(maya, sam, leo, priya);
  const page = await openApp(sam, { link: appPaths.chat(chat) });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await shoot(page, 'chat-empty');

  const booked = await maya.send(chat, 'Table is booked. Meet at the steps under Wells Street.');
  const walking = await leo.send(chat, 'Anyone walking from the Loop?');
  await sam.send(chat, { text: 'I am. Leaving at 6:40.', replyToId: walking.id });
  const bank = await priya.send(chat, { text: 'North or south bank?', replyToId: booked.id });
  await Promise.all([maya, leo, priya].map((reader) => readUpTo(reader, bank)));
  await page.getByText('I am. Leaving at 6:40.').click(LONG_PRESS);
  await shoot(page, 'chat-menu-own');
  await tap(page, 'Delete');
  await shoot(page, 'chat-delete');
  await tap(page, 'Cancel');

  await page.getByText('North or south bank?').click(LONG_PRESS);
  await shoot(page, 'chat-menu');

  await tap(page, 'Reply');
  await fill(page, 'Message', 'South side');
  await shoot(page, 'chat-replying');

  await page.context().setOffline(true);
  await expect(page.getByText('Offline').last()).toBeVisible();
  await tap(page, 'Send');
  await shoot(page, 'chat-offline');
});

test('photos', async ({ world, openApp }) => {
  const [sam, maya] = await membersCalled(world, 'Sam', 'Maya');
  const { conversationId: chat } = await eventWith(maya, sam);
  const photo = await maya.send(chat, { photoUrl: await maya.upload('chat') });
  await sam.send(chat, { text: 'Is that our table?', replyToId: photo.id });
  const page = await openApp(sam, { link: appPaths.chat(chat) });

  await attachPhoto(page, world);
  await fill(page, 'Message', 'The menu');
  await shoot(page, 'chat-photo-draft');

  await page.route('**/media?purpose=chat', (upload) => upload.abort());
  await tap(page, 'Send');
  await expect(page.getByText('Retry')).toBeVisible();
  await shoot(page, 'chat-photo-failed');

  await page.route('**/media?purpose=chat', () => undefined);
  await tap(page, 'Retry');
  await shoot(page, 'chat-photo-uploading');

  await page.getByRole('button', { name: 'Open photo' }).first().click();
  await shoot(page, 'photo-viewer');
});

test('awkward content', async ({ world, openApp }) => {
  const [sam, long, noor] = await membersCalled(
    world,
    'Sam',
    'Wolfeschlegelsteinhausenberger',
    'نور',
  );
  const event = await long.createEvent({ title: 'A very long title '.repeat(4).slice(0, 60) });
  await Promise.all([sam.join(event), noor.join(event)]);
  const chat = event.conversationId;
  const arabic = await noor.send(chat, 'سأصل في السابعة، هل يمكن حجز مقعد لي؟');
  const regretted = await long.send(chat, 'Wrong chat');
  await sam.send(chat, { text: 'Which one?', replyToId: regretted.id });
  await sam.send(chat, { text: 'Of course', replyToId: arabic.id });
  await long.send(chat, `The menu: example.com/${'tacos'.repeat(8)}`);
  await deleteMessage(long, regretted);

  const page = await openApp(sam, { link: appPaths.chat(chat) });
  await fill(page, 'Message', 'Far too much to say. '.repeat(96));
  await shoot(page, 'chat-awkward');

  await long.cancelEvent(event);
  await expect(page.getByText(/read-only/)).toBeVisible();
  await shoot(page, 'chat-read-only');
});

test('a lost chat', async ({ world, openApp }) => {
  const [sam, maya] = await membersCalled(world, 'Sam', 'Maya');
  const event = await eventWith(maya, sam);
  const page = await openApp(sam, { link: appPaths.chat(event.conversationId) });
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.context().setOffline(true);
  await fill(page, 'Message', 'I’ll bring cards');
  await tap(page, 'Send');
  await maya.remove(event, sam);
  await page.context().setOffline(false);
  await expect(page.getByText(/^Not sent/)).toBeVisible();
  await shoot(page, 'chat-lost');
});

test('the list', async ({ world, openApp }) => {
  const [sam, maya, leo] = await membersCalled(world, 'Sam', 'Maya', 'Leo');
  const withLeo = await chatBetween(sam, leo);
  const page = await openApp(sam);
  await tap(page, 'Chats', 'tab');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await shoot(page, 'chats-empty');

  const sketching = { title: 'Sketching at the museum', category: 'entertainment_culture' };
  await sam.cancelEvent(await sam.createEvent(sketching));
  const ride = await sam.createEvent({
    title: 'Lakefront sunrise ride',
    category: 'active_outdoor',
  });
  await sam.send(ride.conversationId, { photoUrl: await sam.upload('chat') });
  await leo.send(withLeo, 'Are you going tonight?');
  const tacos = await eventWith(maya, sam);
  await readUpTo(sam, (await sendNumbered(maya, tacos.conversationId, 1, 50))[19]);
  await expect(page.getByText('Maya: Message 50')).toBeVisible();
  await shoot(page, 'chats');

  await tap(page, /^Tacos by the river/);
  await expect(page.getByText('New messages')).toBeVisible();
  await shoot(page, 'chat-unread');

  await tap(page, 'Back');
  await tap(page, /^Leo,/);
  await shoot(page, 'chat-direct');
});
