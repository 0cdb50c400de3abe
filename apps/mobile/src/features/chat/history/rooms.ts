import type { MessagePage } from '@hereabouts/contract';
import { createMemberStore } from '../../../core/session/member-stores';
import { savedPage, savePage } from './saved-pages';

/** A chat that is open on a screen. */
export interface Room {
  /** The stretch of history that is held. It grows as the member scrolls, and a jump replaces it. */
  page?: MessagePage;
  error: Error | null;
  /** The message at which the page is first shown. Null is its end. */
  anchorSeq: number | null;
  firstUnreadSeq: number | null;
  /** The member is at the newest message, where the list follows whatever arrives. */
  isFollowing: boolean;
  /** The messages that were on top when older ones were loaded. */
  formerTopSeqs: number[];
}

export const UNLOADED: Room = {
  page: undefined,
  error: null,
  anchorSeq: null,
  firstUnreadSeq: null,
  isFollowing: true,
  formerTopSeqs: [],
};

export const useRooms = createMemberStore<Record<string, Room>>({});

export function roomOf(conversationId: string): Room | undefined {
  return useRooms.getState()[conversationId];
}

/** Does nothing once the room has closed, so a late reply leaves no trace. */
export function updateRoom(conversationId: string, changes: Partial<Room>): void {
  const room = roomOf(conversationId);
  if (!room) return;
  useRooms.setState({ [conversationId]: { ...room, ...changes } });
  if (changes.page && !changes.page.hasNewer) savePage(conversationId, changes.page);
}

export function closeRoom(conversationId: string): void {
  useRooms.setState(({ [conversationId]: closed, ...others }) => others, true);
}

type Change = (page: MessagePage) => MessagePage;

const fetchesUnderWay = new Set<{ conversationId: string; missed: Change[] }>();

/** Applies a live change to every copy of a chat: open, saved, and on its way from the server. */
export function changeHistory(conversationId: string, change: Change): void {
  const saved = savedPage(conversationId);
  if (saved) savePage(conversationId, change(saved));

  const open = roomOf(conversationId)?.page;
  if (open) updateRoom(conversationId, { page: change(open) });

  for (const fetch of fetchesUnderWay) {
    if (fetch.conversationId === conversationId) fetch.missed.push(change);
  }
}

/** Fetches a page, and brings it up to date with what happened while it was on its way. */
export async function fetchUpToDate(
  conversationId: string,
  fetchPage: () => Promise<MessagePage>,
): Promise<MessagePage> {
  const missed: Change[] = [];
  const fetch = { conversationId, missed };
  fetchesUnderWay.add(fetch);
  const fetched = await fetchPage().finally(() => fetchesUnderWay.delete(fetch));
  return missed.reduce((page, change) => change(page), fetched);
}

const useLastLoads = createMemberStore<Record<string, Promise<void>>>({});

/** A chat's loads run one after another, so that each starts from the page that the last one left. */
export function inTurn(conversationId: string, load: () => Promise<void>): Promise<void> {
  const turn = useLastLoads.getState()[conversationId]?.then(load, load) ?? load();
  useLastLoads.setState({ [conversationId]: turn });
  return turn;
}
