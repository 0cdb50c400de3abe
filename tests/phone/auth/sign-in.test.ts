import { api } from '@hereabouts/contract';
import { screen } from '@testing-library/react-native';
import { fill, openTab, setUpPhone, tap, waitUntilGone } from '../support';

const { world, phone } = setUpPhone();

async function askForCode(email) {
  await phone.launch();
  await tap('Continue with email');
  await fill('Email', email);
  await tap('Send code');
}

async function enterEmailedCode(email) {
  await screen.findByText('Check your inbox');
  await fill('Code', await world.signInCodeOf(email));
}

test('a new address leads to onboarding', async () => {
  await askForCode('  Newcomer@Example.com ');

  await enterEmailedCode('newcomer@example.com');

  expect(await screen.findByText('Who are you?')).toBeOnTheScreen();
});

test('a member who signs in again skips onboarding', async () => {
  const member = await world.member();
  await askForCode(member.email);

  await enterEmailedCode(member.email);

  await openTab('Plans');
  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
});

test('a mistyped address is explained, and stays in the field', async () => {
  await askForCode('robin@example');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('robin@example');
});

test('a wrong code is explained beside the field', async () => {
  await askForCode('robin@example.com');
  await screen.findByText('Check your inbox');
  const code = await world.signInCodeOf('robin@example.com');

  await fill('Code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
});

test('a server that cannot be reached is explained', async () => {
  phone.link.cut();

  await askForCode('robin@example.com');

  expect(await screen.findByText(/^No answer from Hereabouts/)).toBeOnTheScreen();
});

test('a session that the server has ended returns to Welcome without its token', async () => {
  const member = await world.member();
  await phone.launchAs(member);

  await member.call(api.signOut);

  expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
  expect(await phone.outside.tokenStore.read()).toBeNull();
});

test('a cold start while the server is down keeps the member signed in', async () => {
  await phone.launchAs(await world.member());
  phone.link.cut();

  await phone.launch();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with email')).toBeNull();
});

test('the Offline banner goes by itself when the network returns', async () => {
  await phone.launchAs(await world.member());
  phone.setAirplaneMode(true);
  await screen.findByText('Offline');

  phone.setAirplaneMode(false);

  await waitUntilGone('Offline');
});
