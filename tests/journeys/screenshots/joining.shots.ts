import { api, appPaths } from '@hereabouts/contract';
import { expect } from '@playwright/test';
import { DAY, HOUR } from '../../support/time';
import { fill, tap, test } from '../fixtures';
import { shoot } from './shoot';

const RIVERWALK = { latitude: 41.8873, longitude: -87.634 };
const WEST_TOWN = { latitude: 41.8934, longitude: -87.655 };

function cast(world, ...names) {
  const interests = ['nightlife', 'food_drink'];
  return Promise.all(names.map((displayName) => world.member({ displayName, interests })));
}

function onTheHour(world, ms) {
  return `${world.timeIn(ms).slice(0, 13)}:00:00Z`;
}

function hostRooftop(world, host, maxParticipants) {
  return host.createEvent({
    title: 'Rooftop records',
    category: 'nightlife',
    description: 'Bring one record that you love. Ring the top bell.',
    visibility: 'private',
    startAt: onTheHour(world, 2 * DAY + 5 * HOUR),
    location: WEST_TOWN,
    placeName: '1140 W Erie Street',
    maxParticipants,
  });
}

async function setUpTacos(world, maxParticipants) {
  const [sam, maya, ...guests] = await cast(world, 'Sam', 'Maya', 'Leo', 'Priya', 'Jonas', 'Amara');
  const event = await maya.createEvent({
    description: 'New in town or just hungry? We take the long table by the steps.',
    startAt: onTheHour(world, 3 * HOUR),
    endAt: onTheHour(world, 5 * HOUR),
    location: RIVERWALK,
    maxParticipants,
  });
  for (const guest of guests) await guest.join(event);
  for (const friend of guests.slice(0, 2)) await sam.befriend(friend);
  return { sam, maya, event };
}

async function shootWhen(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await shoot(page, name);
}

test('a public event', async ({ world, openApp }) => {
  const { sam, maya, event } = await setUpTacos(world, 12);
  const page = await openApp(sam, { link: appPaths.event(event.id) });
  await shootWhen(page, '5 / 12', 'event-open');
  await maya.updateEvent(event, { maxParticipants: 5 });
  await shootWhen(page, 'No seats left', 'event-full');

  await maya.updateEvent(event, { maxParticipants: 8 });
  await tap(page, 'Join');
  await shootWhen(page, 'You’re in', 'event-joined');
  await maya.cancelEvent(event);
  await shootWhen(page, 'Cancelled by the host', 'event-cancelled');
});

test('the preview card', async ({ world, openApp }) => {
  const { sam } = await setUpTacos(world, 6);
  const page = await openApp(sam);
  await tap(page, /^Tacos by the river, /);
  await shootWhen(page, '1 seat left', 'preview-open');
  await tap(page, 'Join');
  await shootWhen(page, 'You’re in', 'preview-joined');
});

test('a private event’s card', async ({ world, openApp }) => {
  const [sam, noor] = await cast(world, 'Sam', 'Noor');
  await sam.join(await hostRooftop(world, noor, 6));
  const page = await openApp(sam);
  await tap(page, /^Private event, /);
  await shootWhen(page, 'Waiting for Noor', 'preview-requested');
});

test('an event that is loading, then gone', async ({ world, openApp }) => {
  const { sam, maya, event } = await setUpTacos(world, 6);
  const page = await openApp(sam);
  await page.route(`**/events/${event.id}`, () => undefined);
  await tap(page, /^Tacos by the river, /);
  await shoot(page, 'preview-loading');
  await page.goto(`/?link=${appPaths.event(event.id)}`);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await shoot(page, 'event-loading');

  await page.unrouteAll();
  await maya.block(sam);
  await shootWhen(page, 'This event isn’t available.', 'event-unavailable');
});

test('a private event', async ({ world, openApp }) => {
  const [sam, noor] = await cast(world, 'Sam', 'Noor');
  const event = await hostRooftop(world, noor, 2);
  const page = await openApp(sam, { link: appPaths.event(event.id) });
  await tap(page, 'Request to join');
  await shootWhen(page, 'Waiting for Noor', 'event-requested');

  await tap(page, 'Add a note for the host');
  await fill(page, 'Note', 'Just moved here from Lisbon. I can bring a few records.');
  await shoot(page, 'event-note-sheet');
  await tap(page, 'Send note');
  await shootWhen(page, 'Edit your note', 'event-noted');

  await noor.approve(event, sam);
  await tap(page, 'Leave');
  await shootWhen(page, 'Leave this event?', 'event-leave');
  await tap(page, 'Stay');
  await noor.remove(event, sam);
  await shootWhen(page, 'Removed by the host', 'event-removed');
});

test('withdrawing from a full event', async ({ world, openApp }) => {
  const [sam, noor, leo] = await cast(world, 'Sam', 'Noor', 'Leo');
  const event = await hostRooftop(world, noor, 2);
  for (const member of [sam, leo]) await member.join(event);
  await noor.approve(event, leo);
  const page = await openApp(sam, { link: appPaths.event(event.id) });
  await tap(page, 'Withdraw');
  await shootWhen(page, 'Withdraw your request?', 'event-withdraw');
});

test('the host’s tools', async ({ world, openApp }) => {
  const [noor, sam, leo] = await cast(world, 'Noor', 'Sam', 'Leo');
  const ines = await world.member({ displayName: 'Ines' });
  const event = await hostRooftop(world, noor, 3);
  const page = await openApp(noor, { link: appPaths.event(event.id) });
  await tap(page, 'Requests');
  await shootWhen(page, 'No one is waiting', 'requests-empty');

  for (const friend of [noor, sam]) await leo.befriend(friend);
  for (const member of [leo, sam, ines]) await member.join(event);
  await noor.approve(event, leo);
  const body = { note: 'Just moved here from Lisbon. I can bring a few records.' };
  await sam.call(api.setRequestNote, { params: { id: event.id }, body });
  await shootWhen(page, body.note, 'requests');
  await tap(page, 'Decline Ines');
  await shoot(page, 'requests-decline');
  await tap(page, 'Cancel');
  await tap(page, 'Approve Sam');
  await shootWhen(page, 'Raise the limit to 4', 'requests-full');

  await tap(page, 'Back');
  await shoot(page, 'event-hosting');
  await tap(page, /^3 going/);
  await shootWhen(page, 'Remove', 'guests');
  await tap(page, /^Remove/);
  await shoot(page, 'guests-remove');
});

test('the longest words', async ({ world, openApp }) => {
  const [sam, host] = await cast(world, 'Sam', 'Maximiliana Wolfeschlegelstein');
  const event = await host.createEvent({
    title: 'Wednesday watercolour workshop and a very long walk home too',
    category: 'entertainment_culture',
    description: 'Paper and brushes are provided. '.repeat(31),
    placeName: 'The second-floor reading room of the Harold Washington Library, 400 S State Street',
    startAt: onTheHour(world, 9 * DAY),
    endAt: onTheHour(world, 10 * DAY),
    coverUrl: await host.upload('cover'),
  });
  await sam.befriend(host);
  const page = await openApp(sam, { link: appPaths.event(event.id) });
  await shootWhen(page, '1 going', 'event-long');

  await page.getByText('Paper and brushes').evaluate((text) => text.scrollIntoView());
  await page.context().setOffline(true);
  await shootWhen(page, 'Connect to join', 'event-scrolled-offline');
});

test('plans', async ({ world, openApp }) => {
  const { sam, maya, event: tacos } = await setUpTacos(world, 12);
  const page = await openApp(sam, { link: appPaths.plans });
  await shootWhen(page, 'Nothing planned yet', 'plans-empty');

  const ride = await sam.createEvent({
    title: 'Lakefront sunrise ride',
    category: 'active_outdoor',
    placeName: 'Navy Pier',
    visibility: 'private',
    startAt: onTheHour(world, 15 * HOUR),
  });
  const sketching = await maya.createEvent({
    title: 'Sketching at the museum',
    category: 'entertainment_culture',
    placeName: 'The Loop',
    startAt: onTheHour(world, 22 * HOUR),
  });
  for (const event of [tacos, sketching, await hostRooftop(world, maya, 6)]) await sam.join(event);
  await maya.join(ride);
  await maya.cancelEvent(sketching);
  await page.reload();
  await shootWhen(page, 'Hosting · 1 request', 'plans');
});
