import { ageAt, type api, PAGE_SIZE, type ReplyOf } from '@hereabouts/contract';
import type { NotNull } from 'kysely';
import type { Context } from '../../core/context';
import { readPage } from '../../core/paging';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { mutualFriendCount } from '../access/friends';
import { canSeeMember, interestsSharedWith, isFriendOf, memberJson } from '../access/members';
import { readEvent } from '../events/event-view';

export async function listRequests(
  ctx: Context,
  host: Viewer,
  eventId: string,
  offset: number,
): Promise<ReplyOf<typeof api.getJoinRequests>> {
  const event = await readEvent(ctx, host, eventId);
  if (!event.isHost) throw new Refusal('host_only');
  if (event.pendingRequestCount === 0) return { requests: [], nextOffset: null };

  const waiting = ctx.db
    .selectFrom('participations')
    .innerJoin('users', 'users.id', 'participations.userId')
    .select(['note', 'updatedAt', 'users.birthDate'])
    .select([
      interestsSharedWith(host.id).as('sharedInterests'),
      memberJson('users').as('member'),
      mutualFriendCount(host.id, 'users.id').as('mutualFriendCount'),
    ])
    .where('eventId', '=', eventId)
    .where('state', '=', 'requested')
    .where(canSeeMember(host.id, 'users.id'))
    // Only a deleted account has no birth date, and its requests are withdrawn.
    .$narrowType<{ birthDate: NotNull }>()
    .orderBy('updatedAt')
    .orderBy('users.id');
  const { rows, nextOffset } = await readPage(waiting, { offset, pageSize: PAGE_SIZE });

  const requests = rows.map(({ birthDate, updatedAt, ...request }) => ({
    ...request,
    age: ageAt(birthDate, ctx.now()),
    requestedAt: updatedAt.toISOString(),
  }));
  return { requests, nextOffset };
}

export async function listParticipants(
  ctx: Context,
  viewer: Viewer,
  eventId: string,
  offset: number,
): Promise<ReplyOf<typeof api.getParticipants>> {
  const event = await readEvent(ctx, viewer, eventId);
  if (event.detailsHidden) throw new Refusal('guests_hidden');

  const going = ctx.db
    .selectFrom('participations')
    .innerJoin('users', 'users.id', 'participations.userId')
    .select([memberJson('users').as('member'), isFriendOf(viewer.id, 'users.id').as('isFriend')])
    .where('eventId', '=', eventId)
    .where('state', '=', 'joined')
    .where(canSeeMember(viewer.id, 'users.id'))
    .orderBy((eb) => eb('users.id', '=', event.host.id), 'desc')
    .orderBy((eb) => eb('users.id', '=', viewer.id), 'desc')
    .orderBy('isFriend', 'desc')
    .orderBy('updatedAt')
    .orderBy('users.id');
  const { rows, nextOffset } = await readPage(going, { offset, pageSize: PAGE_SIZE });
  return { participants: rows, nextOffset };
}
