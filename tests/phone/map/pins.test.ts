import { ZOOM } from '@hereabouts/mobile/src/device/maps';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { DAY, HOUR } from '../../support/time';
import { openTab, setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();

const LIBRARY = { latitude: 41.8763, longitude: -87.6282 };
const OLD_TOWN = { latitude: 41.9077, longitude: -87.6374 };

const pinNamed = (title) => ({ name: new RegExp(`^${title}, `) });
const findPin = (title, options) => screen.findByRole('button', pinNamed(title), options);
const queryPin = (title) => screen.queryByRole('button', pinNamed(title));
const tapPin = async (title) => fireEvent.press(await findPin(title));
const card = () => within(screen.getByTestId('preview-card'));

function createAllAt(host, location, titles) {
  return Promise.all(titles.map((title) => host.createEvent({ title, location })));
}

test('acceptance 2: a new Nightlife event appears within 5 s under its chip, and not under Food & Drink', async () => {
  const [host, viewer] = await world.members(2);
  await phone.launchAs(viewer);
  await tap('Nightlife', 'checkbox');
  await screen.findByText('No events here');

  await host.createEvent({ title: 'Late set', category: 'nightlife', maxParticipants: 2 });
  expect(await findPin('Late set', { timeout: 5000 })).toBeOnTheScreen();

  await tap('Nightlife', 'checkbox');
  await tap('Food & Drink', 'checkbox');
  await screen.findByText('No events here');
  expect(queryPin('Late set')).toBeNull();
});

test('acceptance 4: tapping three events on one spot zooms there and opens no list', async () => {
  const [host, viewer] = await world.members(2);
  await createAllAt(host, LIBRARY, ['Chess', 'Poetry', 'Knitting']);
  await phone.launchAs(viewer);

  await tap('Zoom to 3 events');

  expect(phone.outside.maps.camera()).toEqual({ centre: LIBRARY, zoom: ZOOM.street });
  expect(screen.queryByText(/Chess|Poetry|Knitting/)).toBeNull();
});

test('each pin of two fans 60 m apart opens its own card', async () => {
  const [host, viewer] = await world.members(2);
  const titles = Array.from({ length: 15 }, (_, index) => `Table ${index + 1}`);
  await createAllAt(host, LIBRARY, titles.slice(0, 12));
  await createAllAt(host, { ...LIBRARY, latitude: LIBRARY.latitude + 0.00054 }, titles.slice(12));
  await phone.launchAs(viewer);

  await tap('Zoom to 15 events');

  for (const title of titles) {
    await tapPin(title);
    expect(await card().findByText(title)).toBeOnTheScreen();
  }
});

test('a tap beside the pins closes the card', async () => {
  const [host, viewer] = await world.members(2);
  await host.createEvent({ title: 'Chess' });
  await phone.launchAs(viewer);
  await tapPin('Chess');
  await card().findByText('Chess');

  fireEvent.press(screen.getByTestId('map-ground'));

  expect(screen.queryByTestId('preview-card')).toBeNull();
});

test('joining from the card marks the pin', async () => {
  const [host, viewer] = await world.members(2);
  await host.createEvent({ title: 'Chess', category: 'other' });
  await phone.launchAs(viewer);
  await tapPin('Chess');

  await tap('Join');

  expect(await screen.findByLabelText('Chess, Other, going')).toBeOnTheScreen();
});

test('an edit shows without a touch', async () => {
  const [host, viewer] = await world.members(2);
  const event = await host.createEvent({ title: 'Chess' });
  await phone.launchAs(viewer);
  await findPin('Chess');

  await host.updateEvent(event, { title: 'Checkers' });

  expect(await findPin('Checkers')).toBeOnTheScreen();
});

test('a cancelled event leaves the map without a touch', async () => {
  const [host, viewer] = await world.members(2);
  const event = await host.createEvent({ title: 'Chess' });
  await phone.launchAs(viewer);
  await findPin('Chess');

  await host.cancelEvent(event);

  await screen.findByText('No events here');
  expect(queryPin('Chess')).toBeNull();
});

test('an event made while another tab was open is there on return', async () => {
  const [host, viewer] = await world.members(2);
  await phone.launchAs(viewer);
  await screen.findByText('No events here');
  await openTab('Plans');

  await host.createEvent({ title: 'Chess' });
  await openTab('Map');

  expect(await findPin('Chess')).toBeOnTheScreen();
});

test('next month’s event shows until the time chip narrows to this week', async () => {
  const [host, viewer] = await world.members(2);
  await host.createEvent({ title: 'Next month', startAt: world.timeIn(30 * DAY) });
  await phone.launchAs(viewer);
  await findPin('Next month');

  await tap('Any time');
  await tap(/This week/, 'radio');

  expect(await screen.findByText('No events here')).toBeOnTheScreen();
});

test('the list shows the events in view, soonest first', async () => {
  const [host, viewer] = await world.members(2);
  await host.createEvent({ title: 'Walk later', startAt: world.timeIn(5 * HOUR) });
  await host.createEvent({ title: 'Walk sooner', startAt: world.timeIn(HOUR), location: OLD_TOWN });
  await host.createEvent({ title: 'Walk off screen', location: { ...OLD_TOWN, latitude: 41.93 } });
  await phone.launchAs(viewer);

  await tap('2 events here');

  const rows = screen.getAllByText(/^Walk/).map((text) => text.props.children);
  expect(rows).toEqual(['Walk sooner', 'Walk later']);
});

test('an empty area offers to clear the filters, and then to create an event', async () => {
  await phone.launchAs(await world.member());
  await tap('Nightlife', 'checkbox');

  await tap('Clear filters');
  await tap('Create one');

  expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
});
