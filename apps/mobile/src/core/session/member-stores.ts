import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';
import { storage } from './storage';

// Stores that hold one member's data. The session loads and wipes them all together.

const OWNER_KEY = 'owner';

const stores: { load: () => unknown; wipe: () => unknown }[] = [];

/** A store that lasts as long as the session, in memory. */
export function createMemberStore<State>(initial: State): UseBoundStore<StoreApi<State>> {
  const store = create(() => initial);
  const reset = (): void => store.setState(initial, true);
  stores.push({ load: reset, wipe: reset });
  return store;
}

/** A store that also survives a restart. A change of its shape needs a new `version` and a `migrate`. */
export function createSavedMemberStore<State>(
  initial: State,
  options: Pick<PersistOptions<State>, 'name' | 'version' | 'migrate'>,
): UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>> {
  const store = create<State>()(
    persist(() => initial, {
      ...options,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (saved) => Object.assign({}, initial, saved),
    }),
  );
  stores.push({ load: store.persist.rehydrate, wipe: () => store.setState(initial, true) });
  return store;
}

export async function wipeMemberStores(): Promise<void> {
  await Promise.all(stores.map((store) => store.wipe()));
}

/** What another member left behind, such as an outbox after a 401, is wiped and never loaded. */
export async function loadMemberStores(userId: string): Promise<void> {
  if ((await storage.getItem(OWNER_KEY)) === userId) {
    await Promise.all(stores.map((store) => store.load()));
  } else {
    await wipeMemberStores();
    await storage.setItem(OWNER_KEY, userId);
  }
}
