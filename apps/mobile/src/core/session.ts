import { api, type Me, meSchema, type SignedIn } from '@hereabouts/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { forgetShownPhotos } from './photo-cache';
import { call } from './http';
import { loadMemberStores, wipeMemberStores } from './member-stores';
import { outside } from './outside';
import { queryClient } from './queries';
import { keepCacheSaved, restoreCache, wipeCache } from './saved-cache';
import { GUEST, useSession } from './session-state';
import { hideToast } from './toast';

const ME_KEY = 'me';

/** Takes the server's latest word on the signed-in member. The first one opens their saved data. */
export async function setMe(me: Me): Promise<void> {
  const { token, me: before } = useSession.getState();
  // A reply can outlive the session that asked for it.
  if (!token || (before && before.id !== me.id)) return;

  if (!before) await loadMemberStores(me.id);
  useSession.setState({ stage: 'member', me });
  await AsyncStorage.setItem(ME_KEY, JSON.stringify(me));
}

/** Keeps the last known profile when the server gives none. */
export async function refreshMe(): Promise<void> {
  await call(api.getMe).then(setMe, () => undefined);
}

export async function startSession({ token, user }: SignedIn): Promise<void> {
  await outside().tokenStore.write(token);
  useSession.setState({ token });
  if (user) await setMe(user);
  else useSession.setState({ stage: 'onboarding' });
}

/** Drafts and the outbox are spared here, so that they resume when a 401 is followed by a sign-in. */
async function forgetSession(): Promise<void> {
  await Promise.all([
    outside().tokenStore.clear(),
    AsyncStorage.removeItem(ME_KEY),
    wipeCache(),
    forgetShownPhotos(),
  ]);
}

/** Works offline too: the phone forgets the account whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  call(api.signOut).catch(() => undefined);
  useSession.setState(GUEST);
  await wipeMemberStores();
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
  const saved = meSchema.safeParse(JSON.parse((await AsyncStorage.getItem(ME_KEY)) ?? 'null'));
  await (saved.success ? setMe(saved.data) : refreshMe());
  if (useSession.getState().stage === 'restoring') useSession.setState({ stage: 'onboarding' });
}

/** Picks up where the last run left off. The returned function lets go of what is in memory. */
export function runSession(): () => void {
  const stopSaving = keepCacheSaved();
  const stopWatching = useSession.subscribe((now, before) => {
    // What was being said to one account must not be left on screen for the next.
    if (now.stage !== before.stage) hideToast();
    if (before.token && !now.token) void forgetSession();
  });
  void restoreSession();

  return () => {
    stopWatching();
    stopSaving();
    hideToast();
    queryClient.clear();
    useSession.setState(useSession.getInitialState());
  };
}
