import { expect } from '@playwright/test';
import { HOUR } from '../../support/time';
import { fill, tap, test } from '../fixtures';
import { shoot } from './shoot';

const EVENTS = [
  ['Tacos by the river', 'food_drink', 41.8935, -87.6375],
  ['Lakefront sunrise ride', 'active_outdoor', 41.9025, -87.6225],
  ['Yoga on the lawn', 'health_wellness', 41.8745, -87.6555],
  [
    'Sketching the lions outside the museum, all levels welcome!!',
    'entertainment_culture',
    41.8796,
    -87.6217,
  ],
  ['Board games and pizza', 'socializing', 41.8665, -87.6385],
  ['Vintage market crawl', 'shopping', 41.8665, -87.6385],
  ['Ride to the dunes', 'ride_sharing', 41.8665, -87.6385],
];

async function fillChicago(world) {
  const [host, member] = await world.members(2);
  const events = [];
  for (const [index, [title, category, latitude, longitude]] of EVENTS.entries()) {
    const startAt = world.timeIn((2 + index * 9) * HOUR);
    const location = { latitude, longitude };
    events.push(
      await host.createEvent({ title, category, location, startAt, maxParticipants: 12 }),
    );
  }
  await host.createEvent({
    category: 'nightlife',
    visibility: 'private',
    location: { latitude: 41.904, longitude: -87.653 },
  });
  await member.join(events[1]);
  return member;
}

test('the map and its sheets', async ({ world, openApp }) => {
  const page = await openApp(await fillChicago(world));
  await expect(page.getByText('8 events here')).toBeVisible();
  await shoot(page, 'map');

  await tap(page, /^Tacos by the river, /);
  await expect(page.getByRole('button', { name: 'Join', exact: true })).toBeVisible();
  await shoot(page, 'map-card');

  await page.getByTestId('map-ground').click({ position: { x: 20, y: 400 } });
  await tap(page, '8 events here');
  await shoot(page, 'map-list');

  await tap(page, '8 events here');
  await tap(page, 'Zoom to 3 events');
  await expect(page.getByText('3 events here')).toBeVisible();
  await shoot(page, 'map-fan');

  await tap(page, 'Any time');
  await shoot(page, 'map-when');

  await tap(page, /^Any time/, 'radio');
  await fill(page, 'Search a city or place', 'lincoln');
  await expect(page.getByText('Lincoln Park').first()).toBeVisible();
  await shoot(page, 'map-search');
});

test('an empty map without location, then offline', async ({ world, openApp }) => {
  const page = await openApp(await world.member(), { location: { access: 'denied' } });
  await expect(page.getByText('Create one')).toBeVisible();
  await shoot(page, 'map-empty');

  await tap(page, 'No events here');
  await shoot(page, 'map-empty-open');

  await tap(page, 'No events here');
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await shoot(page, 'map-offline');
});

test('a city with too many events for pins', async ({ world, openApp }) => {
  const hosts = await world.members(20);
  await Promise.all(
    hosts.map(async (host, row) => {
      for (let column = 0; column < 27; column++) {
        const location = {
          latitude: 41.86 + row ** 2 / 7000,
          longitude: -87.62 - column ** 2 / 16_000,
        };
        await host.createEvent({ location });
      }
    }),
  );
  const page = await openApp(await world.member());
  await expect(page.getByText('540 events here')).toBeVisible();
  await shoot(page, 'map-busy');

  await tap(page, '540 events here');
  await shoot(page, 'map-busy-list');
});
