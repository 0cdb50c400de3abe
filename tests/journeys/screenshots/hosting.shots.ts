import { appPaths } from '@hereabouts/contract';
import { expect } from '@playwright/test';
import { HOUR } from '../../support/time';
import { fill, tap, test } from '../fixtures';
import { shoot } from './shoot';

test('creating an event', async ({ world, openApp }) => {
  const page = await openApp(await world.member());
  await tap(page, 'New event');
  await tap(page, 'Next');
  await shoot(page, 'create-what-problems');

  await fill(page, 'Title', 'Rooftop records');
  await tap(page, 'Nightlife', 'radio');
  await tap(page, 'Add a cover photo');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose from library');
  const cover = { name: 'cover.jpg', mimeType: 'image/jpeg', buffer: await world.jpeg() };
  await (await chooser).setFiles(cover);
  await page.getByText('Change cover photo').scrollIntoViewIfNeeded();
  await shoot(page, 'create-what');

  await tap(page, 'Next');
  await tap(page, 'Set an end time', 'switch');
  await shoot(page, 'create-when');

  await tap(page, 'Next');
  const firstSuggestion = await page.getByText(/^Use “/).innerText();
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(330, 560, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText(firstSuggestion)).toBeHidden();
  await shoot(page, 'create-where');
  await tap(page, 'Search for a place');
  await fill(page, 'City or place', 'zzyzzx');
  await shoot(page, 'place-search-no-match');
  await fill(page, 'City or place', 'mil');
  await shoot(page, 'place-search');
  await tap(page, /^Millennium Park/);
  await expect(page.getByLabel('Place name or address')).toHaveValue('Millennium Park');

  await tap(page, 'Next');
  await tap(page, /^Private/, 'radio');
  await tap(page, 'Limit the group', 'switch');
  await shoot(page, 'create-who');

  await tap(page, 'Close');
  await shoot(page, 'create-discard');
  await tap(page, 'Keep editing');
  await tap(page, 'Create event');
  await expect(page.getByRole('heading', { name: 'Rooftop records' })).toBeVisible();
  await shoot(page, 'create-done');
});

test('editing and cancelling an event in another time zone', async ({ world, openApp }) => {
  const [host, guest] = await world.members(2);
  const event = await host.createEvent({
    title: 'A slow walk along the river, with stops for cake and gossip',
    description: 'We meet under the clock. '.repeat(38),
    endAt: world.timeIn(25 * HOUR),
    location: { latitude: 52.52, longitude: 13.405 },
    maxParticipants: 100,
  });
  await guest.join(event);
  const page = await openApp(host, { link: appPaths.event(event.id) });
  await tap(page, 'Cancel event');
  await shoot(page, 'cancel-event');
  await tap(page, 'Keep event');

  await tap(page, 'Edit');
  await shoot(page, 'edit-what');
  await tap(page, /^Starts/);
  await page.getByText(/there now/).scrollIntoViewIfNeeded();
  await shoot(page, 'edit-when');
  await tap(page, /^Private/, 'radio');
  await shoot(page, 'edit-where');
  await fill(page, 'Group size', '101');
  await tap(page, 'Save');
  await shoot(page, 'edit-who');
});
