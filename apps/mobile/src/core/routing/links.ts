import { appPaths } from '@hereabouts/contract';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { goTo, goToTab } from './navigate';

/** A link waits here until a member is signed in. */
const usePendingLink = create<{ path: string | null }>(() => ({ path: null }));

/** Opens one of the contract's `appPaths`. Any other path is ignored. */
export function openPath(path: string): void {
  usePendingLink.setState({ path });
}

export function useOnLinkOpened(handle: () => void): void {
  const onOpened = useEffectEvent(handle);
  useEffect(() => usePendingLink.subscribe(({ path }) => path && onOpened()), []);
}

function follow(path: string): void {
  const id = path.split('/')[2] ?? '';
  switch (path) {
    case appPaths.event(id):
      return goTo('Event', { eventId: id });
    case appPaths.requests(id):
      return goTo('Requests', { eventId: id });
    case appPaths.chat(id):
      return goTo('Chat', { conversationId: id });
    case appPaths.member(id):
      return goTo('Member', { userId: id });
    case appPaths.plans:
      return goToTab('Plans');
    case appPaths.friends:
      return goTo('Friends');
    case appPaths.verification:
      return goTo('Verification');
  }
}

export function useFollowLinks(canFollow: boolean): void {
  const { path } = usePendingLink();
  useEffect(() => {
    if (!path || !canFollow) return;
    usePendingLink.setState({ path: null });
    follow(path);
  }, [path, canFollow]);
}
