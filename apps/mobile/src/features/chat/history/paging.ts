import { api, type MessagePage, type PageQuery } from '@hereabouts/contract';
import { call } from '../../../core/server/http';
import { covers, firstSeqOf, lastSeqOf, merge } from './pages';
import { fetchUpToDate, inTurn, roomOf, UNLOADED, updateRoom } from './rooms';
import { savedPage } from './saved-pages';

/** More than a screenful on either side, so that landing on a message takes one fetch. */
const MESSAGES_AROUND = 60;

export type Side = 'older' | 'newer';

export function requestPage(id: string, query: Partial<PageQuery> = {}): Promise<MessagePage> {
  return call(api.getMessages, { params: { id }, query });
}

export function fetchPage(id: string, query?: Partial<PageQuery>): Promise<MessagePage> {
  return fetchUpToDate(id, () => requestPage(id, query));
}

export function fetchAround(id: string, seq: number): Promise<MessagePage> {
  return fetchPage(id, { around: seq, limit: MESSAGES_AROUND });
}

export function loadMore(id: string, side: Side): Promise<void> {
  return inTurn(id, async () => {
    const from = roomOf(id)?.page;
    if (!from) return;
    const edge = side === 'older' ? firstSeqOf(from) : lastSeqOf(from);
    const more = await fetchPage(id, side === 'older' ? { before: edge } : { after: edge });

    // Meanwhile messages may have arrived, or the room may have been opened anew elsewhere.
    const { page: held, formerTopSeqs } = roomOf(id) ?? UNLOADED;
    if (!held || !covers(held, edge)) return;
    updateRoom(id, {
      page: merge(held, more),
      formerTopSeqs: [...formerTopSeqs, firstSeqOf(held)],
    });
  });
}

export function loadAround(id: string, seq: number): Promise<void> {
  return inTurn(id, async () =>
    updateRoom(id, { page: await fetchAround(id, seq), anchorSeq: seq, isFollowing: false }),
  );
}

export function loadNewest(id: string): Promise<void> {
  return inTurn(id, async () =>
    updateRoom(id, {
      page: savedPage(id) ?? (await fetchPage(id)),
      anchorSeq: null,
      isFollowing: true,
    }),
  );
}
