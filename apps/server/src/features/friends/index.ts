import { api, type Friendship } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { acceptRequest, cancelRequest, declineRequest } from './answer-request';
import { readFriendCounts } from './counts';
import { endFriendship } from './end-friendships';
import { listFriends, listRequests } from './lists';
import { sendRequest } from './send-request';

async function changeFriendship(
  ctx: Context,
  change: (tx: Context) => Promise<Friendship>,
): Promise<{ friendship: Friendship }> {
  return { friendship: await inTransaction(ctx, change) };
}

export const friends: Feature = {
  routes: [
    route(api.getFriends, (ctx, { viewer, query }) => listFriends(ctx, viewer.id, query.offset)),
    route(api.getFriendRequests, (ctx, { viewer, query }) => listRequests(ctx, viewer.id, query)),
    route(api.getFriendCounts, (ctx, { viewer }) => readFriendCounts(ctx, viewer)),
    route(api.requestFriend, (ctx, { viewer, body }) =>
      changeFriendship(ctx, (tx) => sendRequest(tx, viewer, body.userId)),
    ),
    route(api.acceptFriend, (ctx, { viewer, params }) =>
      changeFriendship(ctx, (tx) => acceptRequest(tx, viewer, params.id)),
    ),
    route(api.declineFriend, (ctx, { viewer, params }) =>
      changeFriendship(ctx, (tx) => declineRequest(tx, viewer, params.id)),
    ),
    route(api.cancelFriendRequest, (ctx, { viewer, params }) =>
      changeFriendship(ctx, (tx) => cancelRequest(tx, viewer, params.id)),
    ),
    route(api.unfriend, (ctx, { viewer, params }) =>
      changeFriendship(ctx, async (tx) => {
        await endFriendship(tx, viewer.id, params.id);
        return 'none';
      }),
    ),
  ],
};
