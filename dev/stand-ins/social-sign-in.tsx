import { Button } from '@hereabouts/mobile/src/components/button';
import { Icon } from '@hereabouts/mobile/src/components/icon';
import { Tappable } from '@hereabouts/mobile/src/components/tappable';
import { Text } from '@hereabouts/mobile/src/components/text';
import { radius, size, space, themedStyles } from '@hereabouts/mobile/src/core/theme';
import type {
  ProviderButtonProps,
  SocialSignIn,
} from '@hereabouts/mobile/src/device/social-sign-in';
import type { ReactNode } from 'react';

const APPLE_LABEL = 'Continue with Apple';

function AppleButton({ onPress }: ProviderButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable aria-label={APPLE_LABEL} style={styles.button} onPress={onPress}>
      <Icon name="logo-apple" tone="page" />
      <Text variant="strong" tone="page">
        {APPLE_LABEL}
      </Text>
    </Tappable>
  );
}

function GoogleButton({ onPress }: ProviderButtonProps): ReactNode {
  return (
    <Button kind="secondary" icon="logo-google" label="Continue with Google" onPress={onPress} />
  );
}

/** Each signs in at once as one made-up person. The dev server takes an address for a token. */
export function createStandInSocialSignIn(): SocialSignIn {
  return {
    apple: {
      Button: AppleButton,
      signIn: async () => ({
        identityToken: 'apple@hereabouts.test',
        authorizationCode: 'unchecked',
        nonce: 'unchecked',
      }),
    },
    google: {
      Button: GoogleButton,
      signIn: async () => ({ identityToken: 'google@hereabouts.test' }),
    },
  };
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: size.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
}));
