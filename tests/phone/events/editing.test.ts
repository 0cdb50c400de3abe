import { appPaths } from '@hereabouts/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE } from '../../support/time';
import { fill, setUpPhone, tap, waitUntilGone } from '../support';
import { choose, dateIn, turnOn } from './form-gestures';

const { world, phone } = setUpPhone();

const BERLIN = { latitude: 52.52, longitude: 13.405 };
const WICKER_PARK = { latitude: 41.906, longitude: -87.679 };

let host;

beforeEach(async () => {
  host = await world.member();
  await phone.launchAs(host);
});

async function openEdit(event) {
  phone.openLink(appPaths.event(event.id));
  await tap('Edit');
}

async function save(event) {
  await tap('Save');
  await waitUntilGone('Edit event');
  return host.getEvent(event);
}

test('a new title leaves a near start in another zone as it was', async () => {
  await world.advanceClock(-10 * MINUTE);
  const event = await host.createEvent({ location: BERLIN, startAt: world.timeIn(20 * MINUTE) });
  await world.advanceClock(10 * MINUTE);
  await openEdit(event);

  await fill('Title', 'Currywurst');

  expect(await save(event)).toEqual({ ...event, title: 'Currywurst' });
});

test('an end after midnight falls on the next day', async () => {
  const event = await host.createEvent({ startAt: `${dateIn(10)}T22:00` });
  await openEdit(event);

  await turnOn('Set an end time');
  await choose(phone, 'Ends', '04:00');

  expect((await save(event)).endAt).toContain(`${dateIn(11)}T04:00`);
});

test('the pin can be unlocked and moved', async () => {
  const event = await host.createEvent();
  await openEdit(event);

  await tap('Move the pin');
  phone.outside.maps.drag(WICKER_PARK);

  expect((await save(event)).location).toEqual(WICKER_PARK);
});

test('the server’s refusal shows beside its field and as a toast', async () => {
  const event = await host.createEvent({ visibility: 'private' });
  await (await world.member()).join(event);
  await openEdit(event);

  await tap(/^Public/, 'radio');
  await tap('Save');

  expect(await screen.findAllByText(/this event stays private/)).toHaveLength(2);
});

test('a change that is undone after a lost reply is undone on the server too', async () => {
  const event = await host.createEvent({ title: 'Tacos' });
  await openEdit(event);
  await fill('Title', 'Churros');
  phone.link.swallow('replies');
  await tap('Save');
  await waitFor(async () => expect((await host.getEvent(event)).title).toBe('Churros'));
  phone.link.restore();

  await fill('Title', 'Tacos');

  expect((await save(event)).title).toBe('Tacos');
});

test('an event is cancelled once the host confirms', async () => {
  const event = await host.createEvent();
  phone.openLink(appPaths.event(event.id));

  await tap('Cancel event');
  await screen.findByText('Cancel this event?');
  await tap('Cancel event');

  await screen.findByText('Event cancelled');
  expect((await host.getEvent(event)).status).toBe('cancelled');
});
