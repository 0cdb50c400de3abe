import type { SignedIn } from '@hereabouts/contract';
import { outside } from '@hereabouts/mobile/src/core/outside';
import { signOut, startSession } from '@hereabouts/mobile/src/core/session/session';
import { useSession } from '@hereabouts/mobile/src/core/session/session-state';
import axios from 'axios';
import type { ReactNode } from 'react';
import { TEST_LOGINS } from '../protocol';
import { Control, Section } from './controls';

async function signInAs(email: string): Promise<void> {
  if (useSession.getState().token) await signOut();
  const { data } = await axios.post<SignedIn>(`${outside().serverUrl}/dev/sign-in`, { email });
  await startSession(data);
}

export function SignInSection({ onDone }: { onDone: () => void }): ReactNode {
  return (
    <Section title="Sign in as">
      {TEST_LOGINS.map(({ email, label }) => (
        <Control key={email} label={label} onPress={() => signInAs(email).then(onDone)} />
      ))}
    </Section>
  );
}
