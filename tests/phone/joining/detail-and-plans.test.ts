import { appPaths } from '@hereabouts/contract';
import { cachedEvents } from '@hereabouts/mobile/src/core/cache/events';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DAY } from '../../support/time';
import { openTab, setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();
let host, me;

beforeEach(async () => {
  host = await world.member({ displayName: 'Maya' });
  me = await world.member();
});

async function openDetail(event) {
  await phone.launchAs(me);
  phone.openLink(appPaths.event(event.id));
  await screen.findByRole('button', { name: 'Share' });
}

describe('the detail', () => {
  test('it names my friends who are going', async () => {
    await me.befriend(host);

    await openDetail(await host.createEvent());

    expect(screen.getByText('Your friend Maya is going')).toBeOnTheScreen();
  });

  test.each([
    ['public', '“Tacos”'],
    ['private', 'A private event'],
  ])('Share sends a %s event’s link as %s', async (visibility, name) => {
    const event = await me.createEvent({ title: 'Tacos', visibility });
    await openDetail(event);

    await tap('Share');

    const { system, serverUrl } = phone.outside;
    expect(system.share).toHaveBeenCalledWith(`${name} on Hereabouts: ${serverUrl}/e/${event.id}`);
  });

  test('Directions opens the phone’s maps app at the pin', async () => {
    await openDetail(await host.createEvent({ location: { latitude: 41.88, longitude: -87.63 } }));

    await tap('Directions');

    expect(phone.outside.system.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=41.880000,-87.630000',
        android: 'geo:41.880000,-87.630000?q=41.880000,-87.630000',
      }),
    );
  });

  test('it is no longer available once its host blocks me', async () => {
    await openDetail(await host.createEvent());

    await host.block(me);

    expect(await screen.findByText('This event isn’t available.')).toBeOnTheScreen();
  });

  test('one that is not available offers the way back', async () => {
    await openDetail(await host.createEvent());
    await host.block(me);

    await tap('Go back');

    expect(await screen.findByRole('button', { name: 'New event' })).toBeOnTheScreen();
  });
});

describe('Plans', () => {
  test('an event that I have just joined is there', async () => {
    await openDetail(await host.createEvent());
    await tap('Join');
    await screen.findByText('You’re in');

    await tap('Back');
    await openTab('Plans');

    expect(await screen.findByText('Going')).toBeOnTheScreen();
  });

  test('an event that I join on another phone arrives by itself', async () => {
    await phone.launchAs(me);
    await openTab('Plans');
    await screen.findByText('Nothing planned yet');

    await me.join(await host.createEvent());

    expect(await screen.findByText('Going')).toBeOnTheScreen();
  });

  test('a private event that ends leaves what was saved for offline', async () => {
    const secret = await host.createEvent({ visibility: 'private' });
    const later = await host.createEvent({
      title: 'Sunrise swim',
      startAt: world.timeIn(30 * DAY),
    });
    await me.join(secret);
    await host.approve(secret, me);
    await openDetail(later);
    await tap('Back');
    await openTab('Plans');
    await screen.findByText('Going');

    await world.advanceClock(DAY);
    phone.setAppState('background');
    phone.setAppState('active');
    await waitFor(() =>
      expect(cachedEvents()).toContainEqual(expect.objectContaining({ status: 'ended' })),
    );

    phone.setAirplaneMode(true);
    phone.openLink(appPaths.event(later.id));
    expect(await screen.findByText('Sunrise swim')).toBeOnTheScreen();
  });

  test('a hosted event counts its requests as they arrive', async () => {
    const event = await host.createEvent({ visibility: 'private' });
    await phone.launchAs(host);
    await openTab('Plans');
    await screen.findByText('Hosting');

    await me.join(event);

    expect(await screen.findByText('Hosting · 1 request')).toBeOnTheScreen();
  });

  test('an ended event is under Past', async () => {
    await me.createEvent();
    await world.advanceClock(DAY);
    await phone.launchAs(me);
    await openTab('Plans');
    await screen.findByText('Nothing planned yet');

    await tap('Past', 'radio');

    expect(await screen.findByText('Ended')).toBeOnTheScreen();
  });

  test('offline, a plan that was never opened still gives its address', async () => {
    await me.join(await host.createEvent({ placeName: 'Navy Pier' }));
    await phone.launchAs(me);
    await openTab('Plans');
    await screen.findByText('Going');
    phone.setAirplaneMode(true);

    await tap(/Going$/);

    expect(await screen.findByText('Navy Pier')).toBeOnTheScreen();
  });
});
