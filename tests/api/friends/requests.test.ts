import { api, appPaths } from '@hereabouts/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  askToBeFriends,
  friendRequestsOf,
  friendsOf,
  openProfile,
  setUserColumns,
} from '../../support/people';
import { DAY } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let sam, maya;

beforeEach(async () => {
  sam = await world.member({ displayName: 'Sam' });
  maya = await world.member({ displayName: 'Maya' });
});

const about = ({ id }) => ({ params: { id } });
const friendshipOf = async (viewer, other) => (await openProfile(viewer, other)).friendship;

describe('a request', () => {
  test('shows as sent to one member and received to the other', async () => {
    await askToBeFriends(sam, maya);

    expect(await friendshipOf(sam, maya)).toBe('sent');
    expect(await friendshipOf(maya, sam)).toBe('received');
  });

  test('is listed once on either side, however often it is sent', async () => {
    await Promise.all([askToBeFriends(sam, maya), askToBeFriends(sam, maya)]);

    expect(await friendRequestsOf(sam, 'sent')).toMatchObject([{ member: { id: maya.id } }]);
    expect(await friendRequestsOf(maya, 'received')).toMatchObject([{ member: { id: sam.id } }]);
  });

  test('gives one notice, even if it is cancelled and sent again', async () => {
    const mayasSocket = await maya.connect();

    await askToBeFriends(sam, maya);
    await sam.call(api.cancelFriendRequest, about(maya));
    await askToBeFriends(sam, maya);

    expect(await mayasSocket.received('notice')).toMatchObject([
      { body: 'Sam wants to be friends.', path: appPaths.friends },
    ]);
  });

  test('to oneself is refused', async () => {
    await expect(askToBeFriends(sam, sam)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('to someone who blocked the sender is refused as if they did not exist', async () => {
    await maya.block(sam);

    await expect(askToBeFriends(sam, maya)).rejects.toMatchObject({ code: 'member_not_available' });
  });

  test('sent at the moment that its sender deletes their account is not left behind', async () => {
    await Promise.allSettled([sam.call(api.deleteMe), askToBeFriends(sam, maya)]);

    expect(await friendRequestsOf(maya, 'received')).toEqual([]);
  });

  test('that crosses another at the same moment makes a friendship', async () => {
    await Promise.all([askToBeFriends(sam, maya), askToBeFriends(maya, sam)]);

    expect(await sam.call(api.getFriendCounts)).toMatchObject({ friendCount: 1, receivedCount: 0 });
    expect(await friendRequestsOf(sam, 'sent')).toEqual([]);
  });
});

describe('answering', () => {
  beforeEach(() => askToBeFriends(sam, maya));

  test('accepting makes them friends both ways', async () => {
    await maya.call(api.acceptFriend, about(sam));

    expect(await friendshipOf(sam, maya)).toBe('friends');
    expect(await friendshipOf(maya, sam)).toBe('friends');
  });

  test('accepting twice tells the sender once', async () => {
    const samsSocket = await sam.connect();

    await maya.call(api.acceptFriend, about(sam));
    await maya.call(api.acceptFriend, about(sam));

    expect(await samsSocket.received('notice')).toMatchObject([
      { body: 'Maya accepted your friend request.', path: appPaths.member(maya.id) },
    ]);
  });

  test('the sender cannot accept their own request', async () => {
    await expect(sam.call(api.acceptFriend, about(maya))).rejects.toMatchObject({
      code: 'friend_request_gone',
    });
  });

  test('a cancelled request cannot be accepted', async () => {
    await sam.call(api.cancelFriendRequest, about(maya));

    await expect(maya.call(api.acceptFriend, about(sam))).rejects.toMatchObject({
      code: 'friend_request_gone',
    });
  });

  test('accepting at the moment of a block leaves no friendship', async () => {
    await Promise.allSettled([maya.call(api.acceptFriend, about(sam)), sam.block(maya)]);

    expect(await world.server.ctx.db.selectFrom('friendships').selectAll().execute()).toEqual([]);
  });

  test('declining ends the request without a notice', async () => {
    const samsSocket = await sam.connect();

    await maya.call(api.declineFriend, about(sam));

    expect(await friendshipOf(sam, maya)).toBe('none');
    expect(await samsSocket.received('notice')).toEqual([]);
  });

  test('after a decline, the sender must wait 30 days', async () => {
    await maya.call(api.declineFriend, about(sam));

    await world.advanceClock(29 * DAY);
    await expect(askToBeFriends(sam, maya)).rejects.toMatchObject({
      code: 'friend_request_too_soon',
    });

    await world.advanceClock(DAY);
    expect(await askToBeFriends(sam, maya)).toEqual({ friendship: 'sent' });
  });

  test('the member who declined can ask at once', async () => {
    await maya.call(api.declineFriend, about(sam));

    expect(await askToBeFriends(maya, sam)).toEqual({ friendship: 'sent' });
  });

  test('a cancel that comes after the acceptance keeps the friendship', async () => {
    await maya.call(api.acceptFriend, about(sam));

    expect(await sam.call(api.cancelFriendRequest, about(maya))).toEqual({ friendship: 'friends' });
  });
});

describe('friends', () => {
  beforeEach(() => sam.befriend(maya));

  test('are listed by name, whatever its case', async () => {
    await sam.befriend(await world.member({ displayName: 'amara' }));

    const friends = await friendsOf(sam);

    expect(friends.map(({ member }) => member.displayName)).toEqual(['amara', 'Maya']);
  });

  test('who are suspended are neither listed nor counted', async () => {
    await setUserColumns(world, maya, { suspended: true });

    expect(await friendsOf(sam)).toEqual([]);
    expect(await sam.call(api.getFriendCounts)).toMatchObject({ friendCount: 0 });
  });

  test('have a direct chat', async () => {
    const mayasSocket = await maya.connect();
    const { conversationId } = await openProfile(sam, maya);

    await sam.send(conversationId, 'Coffee?');

    expect(await mayasSocket.received('message:new')).toMatchObject([{ text: 'Coffee?' }]);
  });

  test('stop being friends both ways when one unfriends', async () => {
    await sam.call(api.unfriend, about(maya));

    expect(await friendshipOf(sam, maya)).toBe('none');
    expect(await friendshipOf(maya, sam)).toBe('none');
  });

  test('cannot write in their chat after unfriending', async () => {
    const { conversationId } = await openProfile(sam, maya);

    await sam.call(api.unfriend, about(maya));

    await expect(maya.send(conversationId, 'Hello?')).rejects.toMatchObject({
      code: 'chat_read_only',
    });
  });

  test('hear of an unfriending only as a cue to refresh', async () => {
    const mayasSocket = await maya.connect();

    await sam.call(api.unfriend, about(maya));

    expect(await mayasSocket.received('friends:update')).toHaveLength(1);
    expect(await mayasSocket.received('notice')).toEqual([]);
  });
});
