import { api, appPaths } from '@hereabouts/contract';
import { usePretendLocation } from '@hereabouts/dev/stand-ins/location';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { askToBeFriends, birthDateAged, kmAway, namesInPeople } from '../../support/people';
import { openTab, setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();
let sam, maya;

beforeEach(async () => {
  sam = await world.member({ displayName: 'Sam', interests: ['nightlife'] });
  maya = await world.member({
    displayName: 'Maya',
    birthDate: birthDateAged(29),
    interests: ['nightlife'],
    position: kmAway(3),
  });
});

async function openPeople(viewer = sam) {
  await phone.launchAs(viewer);
  await openTab('People');
}

async function openMayasProfile() {
  await phone.launchAs(sam);
  phone.openLink(appPaths.member(maya.id));
}

async function slide(label, value) {
  fireEvent(await screen.findByLabelText(label), 'change', { nativeEvent: { value } });
}

const findMayasRow = () => screen.findByRole('button', { name: /^Maya/ });

describe('People', () => {
  test('a row has the age, distance, shared interests and mutual friends', async () => {
    const friend = await world.member({ position: null });
    for (const member of [sam, maya]) await member.befriend(friend);

    await openPeople();

    expect(await findMayasRow()).toHaveTextContent(/Maya, 29.*3 km.*1 mutual friend/);
    expect(screen.getByLabelText('Also likes Nightlife')).toBeOnTheScreen();
  });

  test('acceptance 7: a member who hides their distance is “Nearby”, with no km', async () => {
    await maya.updateMe({ hideDistance: true });

    await openPeople();

    expect(await findMayasRow()).toHaveTextContent(/Nearby/);
    expect(await findMayasRow()).not.toHaveTextContent(/km/);
  });

  test('acceptance 8: a member in sleep mode is gone after a refresh', async () => {
    await openPeople();
    await findMayasRow();

    await maya.updateMe({ sleepMode: true });
    fireEvent(screen.getByLabelText('People nearby'), 'refresh');

    expect(await screen.findByText('No one matches right now')).toBeOnTheScreen();
  });

  test('the age filter narrows the list', async () => {
    await world.member({ displayName: 'Theo', birthDate: birthDateAged(41) });
    await openPeople();

    await tap('Any age');
    await slide('Youngest', 35);
    await tap('Show people');

    await screen.findByText('Age 35+');
    expect(await screen.findByText('Theo')).toBeOnTheScreen();
    expect(screen.queryByText('Maya')).toBeNull();
  });

  test('a search that finds no one offers to widen itself', async () => {
    await openPeople();
    await tap('Within 25 km');
    await slide('Up to', 1);
    await tap('Show people');

    await tap('Widen the search');

    expect(await findMayasRow()).toBeOnTheScreen();
  });

  test('distances follow the member to a new place', async () => {
    await openPeople();
    await screen.findByText('3 km');

    phone.setAppState('background');
    usePretendLocation.setState({ point: kmAway(-5) });
    phone.setAppState('active');

    expect(await screen.findByText('8 km')).toBeOnTheScreen();
  });

  test('the rows stay while the phone is offline', async () => {
    await openPeople();
    await findMayasRow();

    phone.setAirplaneMode(true);

    expect(await screen.findAllByText('Offline')).not.toHaveLength(0);
    expect(await findMayasRow()).toBeOnTheScreen();
  });

  test('a member who has turned location off is no longer listed to others', async () => {
    usePretendLocation.setState({ access: 'denied' });

    await openPeople();

    await waitFor(async () => expect(await namesInPeople(maya)).toEqual([]));
  });

  test('without location it says why, and fills once location is on', async () => {
    usePretendLocation.setState({ access: 'unasked' });
    await openPeople(await world.member({ position: null }));
    await screen.findByText('Your location is off');

    await tap('Turn on location');

    expect(await findMayasRow()).toBeOnTheScreen();
  });
});

describe('friends', () => {
  test('a request reads Pending, and turns into Message when it is accepted', async () => {
    await openMayasProfile();
    await tap('Add friend');
    await screen.findByText('Pending');

    await maya.call(api.acceptFriend, { params: { id: sam.id } });

    await tap('Message');
    expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  test('a request arrives live, and can be accepted in Friends', async () => {
    await phone.launchAs(sam);
    await openTab('Profile');
    await askToBeFriends(maya, sam);

    await tap(/1 request$/);
    await tap('Accept Maya');

    expect(await screen.findByRole('button', { name: 'Message Maya' })).toBeOnTheScreen();
  });

  test('unfriending asks first', async () => {
    await maya.befriend(sam);
    await openMayasProfile();

    await tap('Unfriend');
    await screen.findByText('Unfriend Maya?');
    await tap('Unfriend');

    expect(await screen.findByText('Add friend')).toBeOnTheScreen();
  });

  test('acceptance 9: the eleventh request opens the paywall', async () => {
    for (const stranger of await world.members(10)) await askToBeFriends(sam, stranger);
    await openMayasProfile();
    await screen.findByText('0 of 10 free requests left this week');

    await tap('Add friend');

    expect(
      await screen.findByRole('heading', { name: 'Unlimited friend requests' }),
    ).toBeOnTheScreen();
  });
});
