import { appPaths } from '@hereabouts/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();
let host, me, rival;

beforeEach(async () => {
  [host, me, rival] = await world.members(3);
});

async function openDetailOf(fields) {
  const event = await host.createEvent(fields);
  await phone.launchAs(me);
  phone.openLink(appPaths.event(event.id));
  await screen.findByRole('button', { name: 'Join' });
  return event;
}

test('one tap on the map’s card takes a seat, with a haptic, and offers the chat', async () => {
  await host.createEvent({ title: 'Tacos', maxParticipants: 12 });
  await phone.launchAs(me);
  await tap(/^Tacos, /);

  await tap('Join');

  expect(await screen.findByText('You’re in')).toBeOnTheScreen();
  expect(screen.getByText('2 / 12')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open chat' })).toBeEnabled();
  await waitFor(() => expect(notificationAsync).toHaveBeenCalledTimes(1));
});

test('acceptance 3: of two who go for the last seat, one joins and the other sees Full', async () => {
  const event = await openDetailOf({ maxParticipants: 2 });

  // Both taps are under way at once, and the rival's reaches the server first.
  await phone.link.delayDuring(async () => {
    await tap('Join');
    await rival.join(event);
  });

  expect(await screen.findByText('Someone just took the last seat.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Full' })).toBeDisabled();
  expect(await me.getEvent(event)).toMatchObject({ participation: null, participantCount: 2 });
});

test('until the server agrees, Join takes no more taps and claims nothing', async () => {
  await openDetailOf();
  phone.link.swallow('requests');

  await tap('Join');

  expect(await screen.findByRole('button', { name: 'Join', busy: true })).toBeDisabled();
  expect(screen.queryByText('You’re in')).not.toBeOnTheScreen();
  expect(notificationAsync).not.toHaveBeenCalled();
});

test('a join whose answer is lost still ends in the real state', async () => {
  const event = await openDetailOf();
  phone.link.swallow('replies');
  await tap('Join');
  await waitFor(async () => expect((await me.getEvent(event)).participation).toBe('joined'));

  phone.link.restore();

  expect(await screen.findByText('You’re in')).toBeOnTheScreen();
  expect(screen.queryByText(/^No answer/)).not.toBeOnTheScreen();
});

test('a join that never arrived says so, and can be tried again', async () => {
  await openDetailOf();
  phone.link.swallow('requests');
  await tap('Join');
  await screen.findByRole('button', { name: 'Join', busy: true });
  phone.link.restore();
  await screen.findByText(/^No answer/);

  await tap('Join');

  expect(await screen.findByText('You’re in')).toBeOnTheScreen();
});

test('offline, Join is disabled with the reason', async () => {
  await openDetailOf();

  phone.setAirplaneMode(true);

  expect(await screen.findByText('You’re offline. Connect to join.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});

test('on the map’s card, Full turns back into Join when a seat opens', async () => {
  const event = await host.createEvent({ title: 'Tacos', maxParticipants: 2 });
  await rival.join(event);
  await phone.launchAs(me);
  await tap(/^Tacos, /);
  await screen.findByRole('button', { name: 'Full' });

  await rival.leave(event);

  expect(await screen.findByRole('button', { name: 'Join' })).toBeEnabled();
  expect(screen.getByText('1 seat left')).toBeOnTheScreen();
});

test('the count follows another member’s join, and a screen reader hears it', async () => {
  const event = await openDetailOf({ maxParticipants: 3 });

  await rival.join(event);

  expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('2 going. 1 seat left'),
  );
});

test('Leave asks nothing while the seat is easy to get back', async () => {
  await openDetailOf({ maxParticipants: 12 });
  await tap('Join');

  await tap('Leave');

  expect(await screen.findByText('1 / 12')).toBeOnTheScreen();
});

test('Leave asks first at a full event, and Stay keeps the seat', async () => {
  const event = await openDetailOf({ maxParticipants: 2 });
  await tap('Join');

  await tap('Leave');
  await tap('Stay');

  expect(await me.getEvent(event)).toMatchObject({ participation: 'joined' });
});
