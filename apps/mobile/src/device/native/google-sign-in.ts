import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { GoogleSignIn } from '../social-sign-in';

interface ClientIds {
  webClientId: string;
  iosClientId: string;
}

export function createGoogleSignIn(clientIds: ClientIds): GoogleSignIn {
  GoogleSignin.configure(clientIds);

  return {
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
