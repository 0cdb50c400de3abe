import { api, appPaths } from '@hereabouts/contract';
import { screen } from '@testing-library/react-native';
import { setUpPhone, tap, waitUntilGone } from '../support';

const { world, phone } = setUpPhone();
let host, sam, ines, event;

beforeEach(async () => {
  host = await world.member({ displayName: 'Noor', interests: ['nightlife'] });
  sam = await world.member({ displayName: 'Sam', interests: ['nightlife'] });
  ines = await world.member({ displayName: 'Ines' });
  event = await host.createEvent({ visibility: 'private', maxParticipants: 2 });
  await phone.launchAs(host);
  phone.openLink(appPaths.event(event.id));
});

test('a request and its note arrive live, with what the two have in common', async () => {
  await ines.befriend(host);
  await ines.befriend(sam);
  await tap('Requests');
  await screen.findByText('No one is waiting');

  await sam.join(event);
  await sam.call(api.setRequestNote, { params: { id: event.id }, body: { note: 'New in town' } });

  expect(await screen.findByText('New in town')).toBeOnTheScreen();
  expect(screen.getByText('1 mutual friend · Asked just now')).toBeOnTheScreen();
  expect(screen.getByText('Also likes Nightlife')).toBeOnTheScreen();
});

test('an approved request keeps its place, so a second tap cannot land on the next', async () => {
  await sam.join(event);
  await ines.join(event);
  await tap('Requests · 2');

  await tap('Approve Sam');
  await ines.call(api.setRequestNote, { params: { id: event.id }, body: { note: 'Hello' } });

  await screen.findByText('Approved');
  await screen.findByText('Hello');
  const [first, second] = screen.getAllByText(/^(Sam|Ines)$/);
  expect(first).toHaveTextContent('Sam');
  expect(second).toHaveTextContent('Ines');
});

test('with no seat left, Approve waits until the host raises the limit', async () => {
  await sam.join(event);
  await ines.join(event);
  await host.approve(event, sam);
  await tap('Requests · 1');
  await screen.findByRole('button', { name: 'Approve Ines', disabled: true });

  await tap('Raise the limit to 3');
  await tap('Approve Ines');

  expect(await screen.findByText('3 / 3')).toBeOnTheScreen();
});

test('Decline asks first, since it is for good', async () => {
  await sam.join(event);
  await tap('Requests · 1');

  await tap('Decline Sam');
  await tap('Decline request');

  await screen.findByText('Declined');
  expect(await sam.getEvent(event)).toMatchObject({ participation: 'declined' });
});

test('the host removes a guest from the guest list', async () => {
  await sam.join(event);
  await host.approve(event, sam);
  await tap(/^2 going/);

  await tap('Remove Sam');
  await tap('Remove guest');

  await waitUntilGone('Sam');
  expect(await sam.getEvent(event)).toMatchObject({ participation: 'removed' });
});

test('a cancelled event leaves its host only the chat', async () => {
  await tap('Cancel event');
  await screen.findByRole('heading', { name: /^Cancel/ });
  await tap('Cancel event');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open chat' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /^(Edit|Requests)$/ })).not.toBeOnTheScreen();
});
