import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactNode } from 'react';
import type { GoogleSignIn, ProviderButtonProps } from '../social-sign-in';

interface ClientIds {
  webClientId: string;
  iosClientId: string;
}

function GoogleButton({ onPress }: ProviderButtonProps): ReactNode {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      // Its dark look is blue, and would compete with the main button.
      color="light"
      style={{ width: '100%' }}
      onPress={onPress}
    />
  );
}

export function createGoogleSignIn(clientIds: ClientIds): GoogleSignIn {
  GoogleSignin.configure(clientIds);

  return {
    Button: GoogleButton,
    async signIn() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return 'cancelled';

      // Left signed in, Android would pick the same account next time without asking.
      await GoogleSignin.signOut();
      if (!response.data.idToken) throw new Error('Google gave no identity token.');
      return { identityToken: response.data.idToken };
    },
  };
}
