import { api } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { TextButton } from '../../components/button';
import { call } from '../../core/server/http';
import { useNow } from '../../core/time/use-now';
import { showDone } from '../../core/toast';

// A new code replaces the last, which may still be on its way.
const WAIT_SECONDS = 30;

export function ResendCode({ email, onSent }: { email: string; onSent: () => void }): ReactNode {
  const [sentAt, setSentAt] = useState(() => new Date());
  const secondsLeft = WAIT_SECONDS - differenceInSeconds(useNow(1000), sentAt);
  const resend = useMutation({
    mutationFn: () => call(api.startEmailSignIn, { body: { email } }),
    onSuccess() {
      setSentAt(new Date());
      showDone('We sent you a new code');
      onSent();
    },
  });

  return (
    <TextButton
      label={secondsLeft > 0 ? `Send a new code in ${secondsLeft} s` : 'Send a new code'}
      disabled={secondsLeft > 0 || resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}
