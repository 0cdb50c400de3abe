import { api, appPaths, CATEGORIES } from '@hereabouts/contract';
import { expect } from '@playwright/test';
import { askToBeFriends, birthDateAged, kmAway } from '../../support/people';
import { tap, test } from '../fixtures';
import { shoot } from './shoot';

const EIGHT_INTERESTS = CATEGORIES.slice(0, 8);
const NEIGHBOURS = [
  { displayName: 'Priya', interests: ['food_drink', 'health_wellness'], premium: true },
  { displayName: 'Jonas', interests: ['active_outdoor', 'travel_exploring', 'food_drink'] },
  { displayName: 'Amara', interests: ['nightlife', 'entertainment_culture'] },
  { displayName: 'Maximiliana Wolfeschlegelstein', interests: EIGHT_INTERESTS, hasFace: false },
  { displayName: 'Theo' },
];

async function populate(world) {
  const sam = await world.member({ displayName: 'Sam', interests: EIGHT_INTERESTS });
  const neighbours = await Promise.all(
    NEIGHBOURS.map((profile, km) =>
      world.member({ ...profile, position: kmAway(km), birthDate: birthDateAged(26 + 3 * km) }),
    ),
  );
  const [priya, jonas, amara, maximiliana] = neighbours;
  for (const member of [sam, priya, maximiliana]) await member.befriend(jonas);
  await amara.updateMe({ hideDistance: true });
  return { sam, priya, jonas, amara, maximiliana };
}

test('People and its filters', async ({ world, openApp }) => {
  const { sam, priya } = await populate(world);
  await world.members(9, { position: kmAway(8), hasFace: false });
  await priya.call(api.startBoost);
  const page = await openApp(sam);
  await tap(page, /^People/, 'tab');
  await page.getByText('Amara').hover();
  await shoot(page, 'people');

  await page.mouse.wheel(0, 2000);
  await shoot(page, 'people-teaser');

  await tap(page, 'Within 25 km');
  await shoot(page, 'people-distance');
  await tap(page, 'Show people');
  await tap(page, 'Any age');
  await shoot(page, 'people-age');
  await tap(page, 'Show people');
  await tap(page, 'Interests');
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Shopping' }).click();
  await shoot(page, 'people-interests');
  await tap(page, 'Show people');
  await sam.updateMe({ sleepMode: true });
  await expect(page.getByText('No one matches right now')).toBeVisible();
  await shoot(page, 'people-empty');
});

test('People without location', async ({ world, openApp }) => {
  const page = await openApp(await world.member(), { location: { access: 'denied' } });
  await tap(page, /^People/, 'tab');
  await expect(page.getByText('Your location is off')).toBeVisible();
  await shoot(page, 'people-location-off');
});

test('a profile, from stranger to friend', async ({ world, openApp }) => {
  const { sam, priya } = await populate(world);
  const { photoUrls } = await priya.call(api.getMe);
  await priya.updateMe({
    bio: 'Pastry cook, slow runner. Looking for people to try every dumpling in town with.',
    photoUrls: [...photoUrls, await priya.upload('profile')],
  });
  await priya.createEvent();
  const page = await openApp(sam, { link: appPaths.member(priya.id) });
  await page.getByText('Pastry cook').hover();
  await shoot(page, 'member');

  await tap(page, 'Add friend');
  await shoot(page, 'member-pending');

  await askToBeFriends(priya, sam);
  await page.getByText('Pastry cook').hover();
  await page.mouse.wheel(0, 2000);
  await shoot(page, 'member-friend');

  await tap(page, 'Unfriend');
  await shoot(page, 'member-unfriend');
});

test('friends and requests', async ({ world, openApp }) => {
  const { sam, priya, amara, maximiliana } = await populate(world);
  for (const member of [priya, maximiliana]) await askToBeFriends(member, sam);
  await askToBeFriends(sam, amara);
  const page = await openApp(sam, { link: appPaths.friends });
  await expect(page.getByRole('button', { name: 'Accept Priya' })).toBeVisible();
  await shoot(page, 'friends-requests');

  await tap(page, /^Maximiliana/);
  await shoot(page, 'member-asking');
  await tap(page, 'More');
  await shoot(page, 'member-menu');
  await tap(page, 'Block');
  await shoot(page, 'member-block');
  await tap(page, 'Cancel');
  await tap(page, 'Back');

  await tap(page, 'All friends', 'radio');
  await shoot(page, 'friends');
  await tap(page, 'Sent', 'radio');
  await shoot(page, 'friends-sent');
  await tap(page, 'Cancel request to Amara');
  await shoot(page, 'friends-empty');
});
