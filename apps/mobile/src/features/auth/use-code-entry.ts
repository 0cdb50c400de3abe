import { api, signInCodeSchema } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { describeError } from '../../core/server/failure';
import { call } from '../../core/server/http';
import { startSession } from '../../core/session/session';

interface CodeEntry {
  text: string;
  problem: string | undefined;
  isChecking: boolean;
  /** The last digit submits the code by itself. */
  type: (text: string) => void;
  submit: () => void;
}

export function useCodeEntry(email: string): CodeEntry {
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();
  const { mutate: verify, isPending } = useMutation({
    mutationFn: (code: string) => call(api.verifyEmailSignIn, { body: { email, code } }),
    onSuccess: startSession,
    onError: (error) => setProblem(describeError(error)),
  });

  function submit(typed: string): void {
    const { data: code, error } = signInCodeSchema.safeParse(typed);
    setProblem(error?.issues[0]?.message);
    if (code && !isPending) verify(code);
  }

  function type(typed: string): void {
    setText(typed);
    setProblem(undefined);
    if (signInCodeSchema.safeParse(typed).success) submit(typed);
  }

  return { text, problem, isChecking: isPending, type, submit: () => submit(text) };
}
