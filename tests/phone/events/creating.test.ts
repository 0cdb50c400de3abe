import { api } from '@hereabouts/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { fill, setUpPhone, tap, waitUntilGone } from '../support';
import { choose, dateIn, turnOn } from './form-gestures';

const { world, phone } = setUpPhone();

const WICKER_PARK = { latitude: 41.906, longitude: -87.679 };

let host;

beforeEach(async () => {
  host = await world.member();
  await phone.launchAs(host);
  await tap('New event');
  await fill('Title', 'Rooftop records');
  await tap('Nightlife', 'radio');
});

async function searchFor(text) {
  await tap('Search for a place');
  await fill('City or place', text);
}

async function goOnTo(...questions) {
  for (const question of questions) {
    await tap('Next');
    await screen.findByText(question);
  }
}

async function hostedEvents() {
  return (await host.call(api.getPlans, { query: {} })).events;
}

async function reachLastStep() {
  await goOnTo('When is it?', 'Where is it?');
  await fill('Place name or address', 'My roof');
  await goOnTo('Who can come?');
}

async function create() {
  await tap('Create event');
  await screen.findByText('Edit');
  return hostedEvents();
}

test('four steps make the event and open it', async () => {
  await goOnTo('When is it?');
  await choose(phone, 'Date', dateIn(10));
  await choose(phone, 'Starts', '22:00');
  await goOnTo('Where is it?');
  phone.outside.maps.drag(WICKER_PARK);
  await tap('Use “Wicker Park”');
  await goOnTo('Who can come?');
  await tap(/^Private/, 'radio');
  await turnOn('Limit the group');
  await tap('More people');

  expect(await create()).toMatchObject([
    {
      title: 'Rooftop records',
      category: 'nightlife',
      startAt: expect.stringContaining(`${dateIn(10)}T22:00`),
      location: WICKER_PARK,
      placeName: 'Wicker Park',
      visibility: 'private',
      maxParticipants: 7,
    },
  ]);
});

test('a start in the past is refused on its own step', async () => {
  await goOnTo('When is it?');
  await screen.findByText(/Chicago time/);
  await choose(phone, 'Date', dateIn(-2));

  await tap('Next');

  expect(await screen.findByText('Start at least 15 minutes from now')).toBeOnTheScreen();
  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
});

test('a phone in New York sets 18:00 in Berlin, and shows it with the zone', async () => {
  await goOnTo('When is it?');
  await choose(phone, 'Date', dateIn(10));
  await choose(phone, 'Starts', '18:00');
  await goOnTo('Where is it?');
  await searchFor('berlin, germany');
  await tap(/^Berlin$/);
  await goOnTo('Who can come?');

  const [event] = await create();

  expect(event.startAt).toMatch(/T18:00:00\+0[12]:00$/);
  expect(screen.getByText(/6:00\sPM/)).toBeOnTheScreen();
  expect(screen.getByText(/Berlin time/)).toBeOnTheScreen();
});

test('a search result moves the pin, and leaves a typed name alone', async () => {
  await goOnTo('When is it?', 'Where is it?');
  await fill('Place name or address', 'By the Ferris wheel');

  await searchFor('navy');
  await tap(/^Navy Pier/);

  expect(phone.outside.maps.camera().centre).toEqual({ latitude: 41.8918, longitude: -87.6042 });
  expect(screen.getByLabelText('Place name or address')).toHaveDisplayValue('By the Ferris wheel');
});

test('a search with no match says so', async () => {
  await goOnTo('When is it?', 'Where is it?');

  await searchFor('zzyzzx');

  expect(await screen.findByText('No place by that name')).toBeOnTheScreen();
});

test('a cover that failed to upload is added on Retry', async () => {
  jest.spyOn(phone.outside.photos, 'toFormData').mockRejectedValueOnce(new Error('Unreadable'));
  await tap('Add a cover photo');
  await tap('Choose from library');

  await tap('Retry');
  await screen.findByText('Change cover photo');
  await reachLastStep();

  expect(await create()).toMatchObject([{ coverUrl: expect.stringContaining('/media/') }]);
});

test('after a lost reply, saving again makes one event, with what was changed since', async () => {
  await reachLastStep();
  phone.link.swallow('replies');
  await tap('Create event');
  await waitFor(async () => expect(await hostedEvents()).toHaveLength(1));
  phone.link.restore();

  await tap(/^Private/, 'radio');

  expect(await create()).toMatchObject([{ visibility: 'private' }]);
});

test('offline, the event cannot be created', async () => {
  await reachLastStep();

  phone.setAirplaneMode(true);

  expect(screen.getByRole('button', { name: 'Create event' })).toBeDisabled();
});

test('closing a half-filled form asks first', async () => {
  await tap('Close');
  await tap('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rooftop records');

  await tap('Close');
  await tap('Discard');
  await waitUntilGone('What’s the plan?');
});
