import { api, type Me, meSchema, type SignedIn } from '@hereabouts/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { forgetShownPhotos } from '../cache/photo-cache';
import { queryClient } from '../cache/queries';
import { keepCacheSaved, restoreCache, wipeCache } from '../cache/saved-cache';
import { outside } from '../outside';
import { call, callAs } from '../server/http';
import { hideToast } from '../toast';
import { loadMemberStores, wipeMemberStores } from './member-stores';
import { keepRevoking, revoke } from './revocation';
import { GUEST, useSession } from './session-state';
import { storage } from './storage';

const ME_KEY = 'me';

/** Takes the server's latest word on the signed-in member. The first one opens their saved data. */
export async function setMe(me: Me): Promise<void> {
  const before = useSession.getState().me;
  if (!before) await loadMemberStores(me.id);
  if (!useSession.getState().token) return;

  // An unchanged profile keeps its identity, so a catch-up draws no screen again.
  useSession.setState({ stage: 'member', me: replaceEqualDeep(before, me) });
  await storage.setItem(ME_KEY, JSON.stringify(me));
}

let latestRefresh = 0;

/** Keeps the last known profile when the server gives none, or a later refresh has begun. */
export async function refreshMe(): Promise<void> {
  const thisRefresh = ++latestRefresh;
  const me = await call(api.getMe).catch(() => null);
  if (me && thisRefresh === latestRefresh) await setMe(me);
}

export async function startSession({ token, user }: SignedIn): Promise<void> {
  await outside().tokenStore.write(token);
  useSession.setState({ token });
  if (user) await setMe(user);
  else useSession.setState({ stage: 'onboarding' });
}

/** Drafts and the outbox are spared here, so that they resume when a 401 is followed by a sign-in. */
async function forgetSession(): Promise<void> {
  await Promise.allSettled([
    outside().tokenStore.clear(),
    storage.removeItem(ME_KEY),
    wipeCache(),
    forgetShownPhotos(),
  ]);
}

async function forgetMember(): Promise<void> {
  useSession.setState(GUEST);
  await wipeMemberStores();
  outside().keptPhotos.keepOnly([]);
}

/** Works offline too: the phone forgets the account at once, and tells the server when it can. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  if (token) void revoke(token);
  await forgetMember();
}

export async function deleteAccount(): Promise<void> {
  await callAs(useSession.getState().token, api.deleteMe);
  await forgetMember();
}

function readSavedMe(): Promise<Me | null> {
  return storage
    .getItem(ME_KEY)
    .then((saved) => meSchema.parse(JSON.parse(saved ?? 'null')))
    .catch(() => null);
}

async function restoreSession(): Promise<void> {
  const token = await outside().tokenStore.read();
  if (!token) {
    await forgetSession();
    useSession.setState(GUEST);
    return;
  }

  useSession.setState({ token });
  await restoreCache();
  const savedMe = await readSavedMe();
  await (savedMe ? setMe(savedMe) : refreshMe());
  if (useSession.getState().stage === 'restoring') useSession.setState({ stage: 'onboarding' });
}

/** Picks up where the last run left off. The returned function lets go of what is in memory. */
export function runSession(): () => void {
  const stopSaving = keepCacheSaved();
  const stopRevoking = keepRevoking();
  const stopWatching = useSession.subscribe((now, before) => {
    // What was being said to one account must not be left on screen for the next.
    if (now.stage !== before.stage) hideToast();
    if (before.token && !now.token) void forgetSession();
  });
  void restoreSession();

  return () => {
    stopWatching();
    stopRevoking();
    stopSaving();
    hideToast();
    queryClient.clear();
    useSession.setState(useSession.getInitialState());
  };
}
