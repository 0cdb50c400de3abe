import { expect } from '@playwright/test';
import { tap, test } from '../fixtures';
import { shoot } from './shoot';

// dev/scripts/join-screens.ts makes the README's picture from these.
test('the demo city', async ({ world, openApp }) => {
  await world.guest.control('/test/demo-city');
  const page = await openApp(
    await world.guest.control('/dev/sign-in', { email: 'sam@hereabouts.test' }),
  );
  await expect(page.getByText(/^\d+ events here/)).toBeVisible();
  await shoot(page, 'demo-map');
  await tap(page, /^Coffee crawl, /);
  await shoot(page, 'demo-card');

  await tap(page, /^People/, 'tab');
  await shoot(page, 'demo-people');
  await tap(page, /^Chats/, 'tab');
  await shoot(page, 'demo-chats');
  await tap(page, /^Plans/, 'tab');
  await shoot(page, 'demo-plans');
  await tap(page, 'Past', 'radio');
  await shoot(page, 'demo-plans-past');
  await tap(page, /^Ramen after work/);
  await shoot(page, 'demo-event-ended');
  await tap(page, 'Back');
  await tap(page, 'Upcoming', 'radio');

  await tap(page, /^Lakefront sunrise ride/);
  await shoot(page, 'demo-hosting');
  await tap(page, /^Requests/);
  await shoot(page, 'demo-requests');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, /^Tacos by the river/);
  await shoot(page, 'demo-event');
  await tap(page, 'Open chat');
  await shoot(page, 'demo-chat');
});
