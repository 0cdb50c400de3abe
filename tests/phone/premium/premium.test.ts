import {
  expireSubscription,
  subscribeOnAnotherPhone,
  usePretendStore,
} from '@hereabouts/dev/stand-ins/billing';
import { screen } from '@testing-library/react-native';
import { kmAway, openProfile } from '../../support/people';
import { DAY } from '../../support/time';
import { openTab, setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();
let sam;

beforeEach(async () => {
  usePretendStore.setState(usePretendStore.getInitialState());
  sam = await world.member({ displayName: 'Sam' });
  await openProfile(await world.member({ displayName: 'Maya', position: kmAway(5) }), sam);
});

async function openFromProfile(row) {
  await phone.launchAs(sam);
  await openTab('Profile');
  await tap(row);
}

async function openPaywallFromVisitors() {
  await openFromProfile(/^Profile visitors/);
  await tap('See who with Premium');
}

test('acceptance 12: the monthly plan unlocks visitors, and its expiry locks them', async () => {
  await openPaywallFromVisitors();

  await tap(/^Monthly/, 'radio');
  await tap('Subscribe');
  expect(await screen.findByText('Maya')).toBeOnTheScreen();

  phone.setAppState('background');
  await expireSubscription(world.url);
  phone.setAppState('active');
  expect(await screen.findByText('1 person visited this week')).toBeOnTheScreen();
  expect(screen.queryByText('Maya')).toBeNull();
});

test('Premium that has run out by the phone’s clock locks while offline', async () => {
  await world.advanceClock(-40 * DAY);
  await openFromProfile(/^Premium/);
  await tap('Subscribe');
  await screen.findByText('Welcome to Premium');

  phone.setAirplaneMode(true);
  await phone.launch();
  await openTab('Profile');
  await tap(/^Boost/);

  expect(await screen.findByText('Boost with Premium')).toBeOnTheScreen();
});

test('a purchase from the People teaser shows the rest of the list', async () => {
  await world.members(10);
  await phone.launchAs(sam);
  await openTab('People');
  await screen.findByText('1 more person nearby');

  await tap('See everyone with Premium');
  await tap('Subscribe');

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('a failed payment says so and leaves the paywall open', async () => {
  usePretendStore.setState({ purchases: 'fail' });
  await openPaywallFromVisitors();

  await tap('Subscribe');

  expect(await screen.findByText('The store couldn’t finish that')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'See who visited you' })).toBeOnTheScreen();
});

test('a cancelled purchase buys nothing', async () => {
  usePretendStore.setState({ purchases: 'cancel' });
  await openPaywallFromVisitors();

  await tap('Subscribe');
  await tap('Restore purchases');

  expect(await screen.findByText('There’s no active subscription to restore')).toBeOnTheScreen();
});

test('a purchase whose receipt could not be sent unlocks on reconnecting', async () => {
  const { purchase } = phone.outside.billing;
  phone.outside.billing.purchase = (plan) =>
    purchase(plan).finally(() => phone.setAirplaneMode(true));
  await openPaywallFromVisitors();
  await tap('Subscribe');
  await screen.findByText('Your purchase is safe');

  phone.setAirplaneMode(false);

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test('Restore brings a subscription over from another phone', async () => {
  await subscribeOnAnotherPhone(world.url);
  await openPaywallFromVisitors();

  await tap('Restore purchases');

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('with no store, the paywall says that nothing is on sale', async () => {
  phone.outside.billing = null;

  await openPaywallFromVisitors();

  expect(await screen.findByText('Subscriptions aren’t on sale yet.')).toBeOnTheScreen();
  expect(screen.queryByText('Subscribe')).toBeNull();
});

test('a boost unlocks with Premium and counts down from 30 minutes', async () => {
  await openFromProfile(/^Boost/);
  await tap('Boost with Premium');
  await tap('Subscribe');

  await tap('Start boost');

  expect(await screen.findByRole('timer')).toHaveTextContent(/30:00|29:\d\d/);
});
