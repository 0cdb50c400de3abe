import { expect } from '@playwright/test';
import { tap, test } from './fixtures';
import { restingBoxOf } from './measure';

const LIBRARY = { latitude: 41.8763, longitude: -87.6282 };
const SIXTY_METRES_NORTH = { ...LIBRARY, latitude: 41.87684 };

function pinOf(page, title) {
  return page.getByRole('button', { name: `${title}, Food & Drink` });
}

/** The pins' titles in an order in which no card covers the next pin. */
async function fromTopToBottom(page, titles) {
  const pins = await Promise.all(
    titles.map(async (title) => ({ title, box: await restingBoxOf(pinOf(page, title)) })),
  );
  return pins.toSorted((a, b) => a.box.y - b.box.y).map(({ title }) => title);
}

/** Drags from near the top of `locator`, by `distance` down the screen. */
async function swipe(page, locator, distance) {
  const { x, y } = await restingBoxOf(locator);
  await locator.hover({ position: { x: 100, y: 8 } });
  await page.mouse.down();
  await page.mouse.move(x + 100, y + distance, { steps: 12 });
  await page.mouse.up();
}

test('a cluster zooms to the street, where each fanned pin can be tapped', async ({
  world,
  openApp,
}) => {
  const [host, viewer] = await world.members(2);
  const titles = Array.from({ length: 15 }, (_, index) => `Table ${index + 1}`);
  for (const [index, title] of titles.entries()) {
    await host.createEvent({ title, location: index < 12 ? LIBRARY : SIXTY_METRES_NORTH });
  }
  const page = await openApp(viewer);
  const card = page.getByTestId('preview-card');

  await tap(page, 'Zoom to 15 events');

  for (const title of await fromTopToBottom(page, titles)) {
    await pinOf(page, title).click();
    await expect(card.getByText(title, { exact: true })).toBeVisible();
  }
});

test('a swipe down closes the card', async ({ world, openApp }) => {
  const [host, viewer] = await world.members(2);
  await host.createEvent({ title: 'Chess' });
  const page = await openApp(viewer);
  const card = page.getByTestId('preview-card');
  await pinOf(page, 'Chess').click();
  await expect(card.getByText('Chess')).toBeVisible();

  await swipe(page, card, 220);

  await expect(card).toBeHidden();
  await expect(page.getByText('1 event here')).toBeInViewport();
});

test('pulling the sheet up lists the events, and a row opens its event', async ({
  world,
  openApp,
}) => {
  const [host, viewer] = await world.members(2);
  await host.createEvent({ title: 'Chess', description: 'Bring a board.' });
  const page = await openApp(viewer);

  await swipe(page, page.getByRole('button', { name: '1 event here' }), -400);
  await page.getByText('Chess').click();

  await expect(page.getByText('Bring a board.')).toBeVisible();
});
