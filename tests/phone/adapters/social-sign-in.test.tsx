import { appleSignIn } from '@hereabouts/mobile/src/device/native/apple-sign-in';
import { createGoogleSignIn } from '@hereabouts/mobile/src/device/native/google-sign-in';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'a nonce',
  digestStringAsync: async (algorithm, text) => `the ${algorithm} of ${text}`,
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  GoogleSigninButton: Object.assign(require('react-native').View, { Size: { Wide: 1 } }),
}));

beforeEach(() => jest.clearAllMocks());

describe('Apple', () => {
  test('is given the nonce’s hash, and our server the nonce', async () => {
    signInAsync.mockImplementation(async ({ nonce }) => ({
      identityToken: `holds ${nonce}`,
      authorizationCode: 'a code',
    }));

    expect(await appleSignIn.signIn()).toEqual({
      identityToken: 'holds the SHA-256 of a nonce',
      authorizationCode: 'a code',
      nonce: 'a nonce',
    });
  });

  test('takes a closed sheet as a cancellation', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await appleSignIn.signIn()).toBe('cancelled');
  });

  test('passes any other failure on', async () => {
    signInAsync.mockRejectedValue(new Error('No Apple account'));

    await expect(appleSignIn.signIn()).rejects.toThrow('No Apple account');
  });

  test('reports a press on its own button', () => {
    const onPress = jest.fn();
    render(<appleSignIn.Button onPress={onPress} />);

    fireEvent.press(screen.root);

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('Google', () => {
  const google = createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' });

  beforeEach(() =>
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'a token' } }),
  );

  test('gives its identity token', async () => {
    expect(await google.signIn()).toEqual({ identityToken: 'a token' });
  });

  test('is left signed out, so that the next sign-in can choose another account', async () => {
    await google.signIn();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  test('takes a closed sheet as a cancellation', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await google.signIn()).toBe('cancelled');
  });

  test('reports a press on its own button', () => {
    const onPress = jest.fn();
    render(<google.Button onPress={onPress} />);

    screen.root.props.onPress();

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
