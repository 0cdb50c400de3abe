import { expect } from '@playwright/test';
import { fill, tap, test } from './fixtures';

function doubleTap(page, name) {
  return page.getByRole('button', { name, exact: true }).dblclick({ delay: 60 });
}

test('a double tap on Next does not publish an event before its last step', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.member());
  await tap(page, 'New event');
  await fill(page, 'Title', 'Dinner at mine');
  await tap(page, 'Food & Drink', 'radio');
  await tap(page, 'Next');
  await tap(page, 'Next');
  await fill(page, 'Place name or address', '1140 W Erie Street');

  await doubleTap(page, 'Next');
  await tap(page, /^Private/, 'radio');
  await tap(page, 'Create event');

  await expect(page.getByText('You’re hosting')).toBeVisible();
  await expect(page.getByText('Private', { exact: true })).toBeVisible();
});
