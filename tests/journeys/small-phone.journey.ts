import { expect } from '@playwright/test';
import { fill, tap, test } from './fixtures';

const WHOLLY = { ratio: 1 };

// A phone of 360 × 640, less its status bar and home bar.
test.use({ viewport: { width: 360, height: 600 } });

test('the renewal terms are in sight before one subscribes', async ({ world, openApp }) => {
  const page = await openApp(await world.member());
  await tap(page, /^Profile/, 'tab');

  await tap(page, /^Premium/);
  await page.getByRole('button', { name: 'Subscribe' }).waitFor();

  await expect(page.getByText(/renews until you cancel/)).toBeInViewport(WHOLLY);
});

test('the name of the place under the pin is offered in sight', async ({ world, openApp }) => {
  const page = await openApp(await world.member());
  await tap(page, 'New event');
  await fill(page, 'Title', 'Rooftop records');
  await tap(page, 'Nightlife', 'radio');
  await tap(page, 'Next');
  await page.getByText('When is it?').waitFor();

  await tap(page, 'Next');

  await expect(page.getByRole('button', { name: /^Use “/ })).toBeInViewport(WHOLLY);
});
