import type { Me } from '@hereabouts/contract';
import { create } from 'zustand';
import type { Failure } from '../server/failure';

interface SessionState {
  stage: 'restoring' | 'guest' | 'onboarding' | 'member' | 'suspended';
  token: string | null;
  me: Me | null;
}

export const GUEST: SessionState = { stage: 'guest', token: null, me: null };

export const useSession = create<SessionState>(() => ({ ...GUEST, stage: 'restoring' }));

/** The signed-in member. Only for screens behind onboarding. */
export function useMe(): Me {
  const me = useSession((session) => session.me);
  if (!me) throw new Error('useMe needs a signed-in member.');
  return me;
}

/** Moves the session on when a refusal is about the session itself, and not about the call. */
export function heedRefusal({ code }: Failure, tokenUsed: string | null): void {
  // A late answer to an earlier account must not end this one.
  if (!tokenUsed || tokenUsed !== useSession.getState().token) return;
  if (code === 'signed_out') useSession.setState(GUEST);
  if (code === 'suspended') useSession.setState({ stage: 'suspended' });
}
