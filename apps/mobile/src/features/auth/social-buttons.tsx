import { api } from '@hereabouts/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { queryFor } from '../../core/cache/queries';
import { outside } from '../../core/outside';
import { call } from '../../core/server/http';
import { startSession } from '../../core/session/session';
import type { AppleSignIn, GoogleSignIn } from '../../device/social-sign-in';

async function signInWithApple(apple: AppleSignIn): Promise<void> {
  const body = await apple.signIn();
  if (body !== 'cancelled') await startSession(await call(api.signInWithApple, { body }));
}

async function signInWithGoogle(google: GoogleSignIn): Promise<void> {
  const body = await google.signIn();
  if (body !== 'cancelled') await startSession(await call(api.signInWithGoogle, { body }));
}

/** A provider is offered only when both this build and the server are set up for it. */
export function SocialButtons(): ReactNode {
  const { apple, google } = outside().socialSignIn;
  const { data: onServer } = useQuery(queryFor(api.getSignInProviders));
  const withApple = useMutation({ mutationFn: signInWithApple });
  const withGoogle = useMutation({ mutationFn: signInWithGoogle });
  const offersApple = apple && onServer?.apple;
  const offersGoogle = google && onServer?.google;

  // The providers' own buttons have no busy look.
  if (withApple.isPending || withGoogle.isPending) {
    return (
      <>
        {offersApple && (
          <Button
            disabled
            icon="logo-apple"
            label="Continue with Apple"
            busy={withApple.isPending}
          />
        )}
        {offersGoogle && (
          <Button disabled label="Continue with Google" busy={withGoogle.isPending} />
        )}
      </>
    );
  }
  return (
    <>
      {offersApple && <apple.Button onPress={() => withApple.mutate(apple)} />}
      {offersGoogle && <google.Button onPress={() => withGoogle.mutate(google)} />}
    </>
  );
}
