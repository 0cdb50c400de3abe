import { api } from '@hereabouts/contract';
import { useConnection } from '@hereabouts/mobile/src/core/server/online';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { openTab, setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();
const workingStorage = { ...AsyncStorage };
let member;

beforeEach(async () => {
  member = await world.member();
});
afterEach(() => {
  Object.assign(AsyncStorage, workingStorage);
  axios.interceptors.request.clear();
});

const findMap = () => screen.findByLabelText('Search a city or place');
const fail = () => Promise.reject(new Error('Out of order'));

test.each([
  ['is full', 'setItem'],
  ['cannot be read', 'getItem'],
])('the app starts when the phone’s storage %s', async (_, method) => {
  phone.outside.tokenStore = { ...phone.outside.tokenStore, read: async () => member.token };
  AsyncStorage[method] = fail;

  await phone.launch();

  expect(await findMap()).toBeOnTheScreen();
});

test('the app starts when the saved profile is damaged', async () => {
  await AsyncStorage.setItem('me', '{"id":');

  await phone.launchAs(member);

  expect(await findMap()).toBeOnTheScreen();
});

test('a member who starts offline with no saved profile gets in when the network returns', async () => {
  await phone.outside.tokenStore.write(member.token);
  phone.setAirplaneMode(true);
  await phone.launch();

  phone.setAirplaneMode(false);

  expect(await findMap()).toBeOnTheScreen();
});

test('a phone that fails to give its last known position still reports a new one', async () => {
  await world.member({ displayName: 'Maya' });
  phone.outside.location = { ...phone.outside.location, lastKnown: fail };

  await phone.launchAs(await world.member({ position: null }));

  await openTab('People');
  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('a screen that crashes can be started again', async () => {
  const { maps } = phone.outside;
  phone.outside.maps = undefined;
  const reportedErrors = jest.spyOn(console, 'error').mockReturnValue();
  await phone.outside.tokenStore.write(member.token);
  await phone.launch();
  await screen.findByText('Something went wrong');
  reportedErrors.mockRestore();

  phone.outside.maps = maps;
  await tap('Start again');

  expect(await findMap()).toBeOnTheScreen();
});

test('calls that keep failing beside a working socket cost one reconnect', async () => {
  const other = await world.member({ displayName: 'Maya' });
  await phone.launchAs(member);
  const onReconnect = jest.fn();
  const stopWatching = useConnection.subscribe(({ link }) => link === 'up' && onReconnect());
  axios.interceptors.request.use(fail);

  await openTab('People');
  await waitFor(() => expect(onReconnect).toHaveBeenCalled());
  await tap('Retry');
  await screen.findByText('That didn’t load');
  await other.call(api.requestFriend, { body: { userId: member.id } });

  expect(await screen.findByRole('alert', { name: /Maya/ })).toBeOnTheScreen();
  expect(onReconnect).toHaveBeenCalledTimes(1);
  stopWatching();
});
