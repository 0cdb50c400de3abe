import { randomUUID } from 'node:crypto';
import { appPaths, pagePaths } from '@hereabouts/contract';
import { expect } from '@playwright/test';
import { tap, test } from '../fixtures';
import { shoot } from './shoot';

/** Socket.IO's answer to a socket that it lets in starts with 40. */
async function socketAccepted(page) {
  const socket = await page.waitForEvent('websocket', (one) => one.url().includes('socket.io'));
  await socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40'));
}

test('Apple and Google sign-in', async ({ openApp }) => {
  const page = await openApp();
  const request = new Promise((resolve) => page.route('**/auth/apple', resolve));

  await tap(page, 'Continue with Apple');
  await shoot(page, 'welcome-signing-in');

  await (await request).abort();
  await shoot(page, 'welcome-problem');
});

test('a notice with the longest words', async ({ world, openApp }) => {
  const [host, guest] = await world.members(2);
  const title = 'Sunday morning sketching and slow coffee by the lily pool 🎨';
  const event = await guest.join(await host.createEvent({ title }));
  let connected;
  const page = await openApp(guest, {
    link: appPaths.plans,
    beforeStart(blankPage) {
      connected = socketAccepted(blankPage);
    },
  });
  await connected;
  await expect(page.getByText(title)).toBeVisible();

  await host.updateEvent(event, { placeName: 'The second bench past the north gate, '.repeat(3) });
  await expect(page.getByText(/has a new place/)).toBeVisible();
  await shoot(page, 'notice');
});

test('the server’s pages', async ({ world, page }) => {
  for (const [name, path] of Object.entries({ ...pagePaths, link: appPaths.event(randomUUID()) })) {
    await page.goto(world.url + path);
    await shoot(page, `page-${name}`);
  }
});
