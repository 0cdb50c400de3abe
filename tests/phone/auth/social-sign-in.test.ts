import { screen } from '@testing-library/react-native';
import { openTab, setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();

test('a newcomer who continues with Apple reaches onboarding', async () => {
  await phone.launch();

  await tap('Continue with Apple');

  expect(await screen.findByText('Who are you?')).toBeOnTheScreen();
});

test('a member who continues with Google skips onboarding', async () => {
  await world.member({ email: 'google@hereabouts.test' });
  await phone.launch();

  await tap('Continue with Google');

  await openTab('Plans');
  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
});

test('a sign-in that the member cancels shows no error', async () => {
  let closeSheet;
  phone.outside.socialSignIn.google.signIn = () => new Promise((resolve) => (closeSheet = resolve));
  await phone.launch();
  await tap('Continue with Google');
  await screen.findByRole('button', { name: 'Continue with Google', busy: true });

  closeSheet('cancelled');

  await screen.findByRole('button', { name: 'Continue with Google', busy: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a token that the server refuses is explained', async () => {
  phone.outside.socialSignIn.google.signIn = async () => ({ identityToken: 'not a token' });
  await phone.launch();

  await tap('Continue with Google');

  expect(await screen.findByText(/^We couldn’t confirm that sign-in/)).toBeOnTheScreen();
});

test('a provider that the build lacks is not offered', async () => {
  phone.outside.socialSignIn.apple = null;

  await phone.launch();

  await screen.findByText('Continue with Google');
  expect(screen.queryByText('Continue with Apple')).toBeNull();
});
