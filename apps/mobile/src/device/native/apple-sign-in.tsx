import type { AppleCredential } from '@hereabouts/contract';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { radius, size, useTheme } from '../../core/theme';
import type { AppleSignIn, ProviderButtonProps } from '../social-sign-in';

const BUTTON_STYLES = {
  dark: AppleAuthenticationButtonStyle.WHITE,
  light: AppleAuthenticationButtonStyle.BLACK,
};

function AppleButton({ onPress }: ProviderButtonProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={BUTTON_STYLES[scheme]}
      cornerRadius={radius.control}
      style={{ height: size.mainButton }}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function signIn(): Promise<AppleCredential | 'cancelled'> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) throw new Error('Apple gave no identity token.');
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (isCancellation(error)) return 'cancelled';
    throw error;
  }
}

export const appleSignIn: AppleSignIn = { Button: AppleButton, signIn };
