import { api, CHAT_LIMITS, errorKinds, type MessagePage } from '@hereabouts/contract';
import { forgetShownPhotos } from '../../../core/cache/photo-cache';
import { refresh } from '../../../core/cache/queries';
import { hasCode, refusal } from '../../../core/server/failure';
import { clearDraft } from '../composer/drafts';
import { fetchRoom, isFirstUnreadSaved, roomAt, savedRoom } from './opening';
import { firstSeqOf, lastSeqOf, merge } from './pages';
import { fetchPage, requestPage } from './paging';
import { fetchUpToDate, inTurn, roomOf, updateRoom, useRooms } from './rooms';
import { dropSavedPage, savedChatIds, savedPage, savePage } from './saved-pages';

/** When a room has missed more than this, it stops at the first of them, as it does on opening. */
const MISSED_THAT_FIT = 5;

/** Takes a chat that the member may no longer read off the phone. */
export function forgetChat(id: string): void {
  const code = 'chat_not_available';
  updateRoom(id, { page: undefined, error: refusal({ code, message: errorKinds[code].message }) });
  dropSavedPage(id);
  clearDraft(id);
  void forgetShownPhotos();
}

function loadOrNoteError(id: string, load: () => Promise<void>): Promise<void> {
  return inTurn(id, load).catch((error: Error) => {
    updateRoom(id, { error });
    if (!hasCode(error, 'chat_not_available')) return;
    forgetChat(id);
    void refresh(api.getConversations, api.getConversation);
  });
}

async function requestAgain(id: string, held: MessagePage): Promise<MessagePage> {
  const limit = CHAT_LIMITS.page.max;
  let page = await requestPage(id, { after: firstSeqOf(held) - 1, limit });
  while (page.hasNewer && page.messages.length < held.messages.length) {
    page = merge(page, await requestPage(id, { after: lastSeqOf(page), limit }));
  }
  return page;
}

/** The page is replaced and not added to, because that also brings deletions, blocks and new names. */
async function refreshRoom(id: string): Promise<void> {
  const held = roomOf(id)?.page;
  if (!held) return updateRoom(id, await fetchRoom(id));

  const page = await fetchUpToDate(id, () => requestAgain(id, held));
  const missed = page.messages.filter(({ seq }) => seq > lastSeqOf(held));
  const wouldRushPast = roomOf(id)?.isFollowing && missed.length > MISSED_THAT_FIT;
  updateRoom(id, wouldRushPast ? roomAt(page, lastSeqOf(held)) : { page });
}

async function refreshSavedPage(id: string): Promise<void> {
  const page = await fetchPage(id);
  if (savedPage(id)) savePage(id, page);
}

/** Shows what is saved at once, and then what the server has. */
export function openRoom(id: string): Promise<void> {
  const saved = savedRoom(id);
  useRooms.setState({ [id]: saved });
  if (isFirstUnreadSaved(id)) return catchUpOn(id);

  return loadOrNoteError(id, async () => {
    const fetched = await fetchRoom(id);
    const hasScrolledMeanwhile = saved.isFollowing && roomOf(id)?.isFollowing === false;
    return hasScrolledMeanwhile ? refreshRoom(id) : updateRoom(id, fetched);
  });
}

export function catchUpOn(id: string): Promise<void> {
  return loadOrNoteError(id, async () => {
    if (roomOf(id)) await refreshRoom(id);
    const wasSavedWithRoom = roomOf(id)?.page?.hasNewer === false;
    if (savedPage(id) && !wasSavedWithRoom) await refreshSavedPage(id);
  });
}

export async function catchUpOnAllChats(): Promise<void> {
  const openIds = Object.keys(useRooms.getState());
  for (const id of new Set([...openIds, ...savedChatIds()])) await catchUpOn(id);
}
