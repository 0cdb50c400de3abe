import { api, haversineKm } from '@hereabouts/contract';
import { usePretendLocation } from '@hereabouts/dev/stand-ins/location';
import { usePosition } from '@hereabouts/mobile/src/core/place/position';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fill, setUpPhone, tap, waitUntilGone } from '../support';

const { world, phone } = setUpPhone();

const BANNER = 'Turn on location to see the events that are near you.';
const EVANSTON = { latitude: 42.0451, longitude: -87.6877 };
const PILSEN = { latitude: 41.8562, longitude: -87.6563 };
const MUNICH = { latitude: 48.137, longitude: 11.575 };

const mapCentre = () => phone.outside.maps.camera().centre;

function leaveAndReturnWith(location) {
  phone.setAppState('background');
  usePretendLocation.setState(location);
  phone.setAppState('active');
}

async function launchIn(point) {
  usePretendLocation.setState({ point });
  await phone.launchAs(await world.member());
  await waitFor(() => expect(mapCentre()).toEqual(point));
}

test('the map starts at the last known position while the fix hangs', async () => {
  phone.outside.location = { ...phone.outside.location, lastKnown: async () => EVANSTON };
  usePretendLocation.setState({ point: null });

  await phone.launchAs(await world.member());

  await waitFor(() => expect(mapCentre()).toEqual(EVANSTON));
});

test('a later fix leaves the map where it is', async () => {
  await launchIn(EVANSTON);

  leaveAndReturnWith({ point: PILSEN });

  await waitFor(() => expect(usePosition.getState().point).toEqual(PILSEN));
  expect(mapCentre()).toEqual(EVANSTON);
});

test('the locate button comes back to the member', async () => {
  await launchIn(EVANSTON);
  phone.outside.maps.drag(PILSEN);

  await tap('Show where I am');

  expect(mapCentre()).toEqual(EVANSTON);
});

test.each([
  ['denied', { access: async () => 'denied' }],
  ['giving no fix', { lastKnown: async () => null, current: () => Promise.reject(new Error()) }],
])('with location %s, the map shows the profile’s city and links to Settings', async (_, fault) => {
  phone.outside.location = { ...phone.outside.location, ...fault };
  const member = await world.member();
  const { city } = await member.call(api.getMe);
  await phone.launchAs(member);
  await screen.findByText(BANNER);

  await tap('Settings');

  await waitFor(() => expect(phone.outside.system.openSettings).toHaveBeenCalled());
  expect(mapCentre()).toEqual(city.location);
});

test('location that is switched off is turned on without a trip to Settings', async () => {
  usePretendLocation.setState({ access: 'switched_off', point: EVANSTON });
  await phone.launchAs(await world.member());

  await tap('Turn on');

  await waitFor(() => expect(mapCentre()).toEqual(EVANSTON));
  expect(phone.outside.system.openSettings).not.toHaveBeenCalled();
});

test('on return from Settings with location on, the map goes to the member', async () => {
  usePretendLocation.setState({ access: 'denied' });
  await phone.launchAs(await world.member());
  await tap('Settings');

  leaveAndReturnWith({ access: 'granted', point: EVANSTON });

  await waitFor(() => expect(mapCentre()).toEqual(EVANSTON));
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('a first fix that comes after the member has looked elsewhere does not move the map', async () => {
  usePretendLocation.setState({ access: 'switched_off' });
  await phone.launchAs(await world.member());
  await screen.findByText(BANNER);
  phone.outside.maps.drag(MUNICH);

  leaveAndReturnWith({ access: 'granted' });

  await waitUntilGone(BANNER);
  expect(mapCentre()).toEqual(MUNICH);
});

test('search flies to a city and shows its events', async () => {
  const [host, viewer] = await world.members(2);
  await host.createEvent({ location: MUNICH });
  await phone.launchAs(viewer);
  fireEvent(await screen.findByLabelText('Search a city or place'), 'focus');

  await fill('Search a city or place', ' MÜNCHEN ');
  await tap('Munich');

  expect(haversineKm(mapCentre(), MUNICH)).toBeLessThan(1);
  expect(await screen.findByText('1 event here')).toBeOnTheScreen();
});
