import { expect } from '@playwright/test';
import { kmAway } from '../support/people';
import { tap, test } from './fixtures';

test('a premium member scrolls past the first page of People', async ({ world, openApp }) => {
  await world.members(32, { displayName: 'Near', hasFace: false });
  await world.member({ displayName: 'Farthest', position: kmAway(20) });
  const page = await openApp(await world.member({ premium: true }));
  await tap(page, /^People/, 'tab');
  await page.getByText('Near', { exact: true }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Farthest')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
