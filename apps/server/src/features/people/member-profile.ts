import { ageAt, type EventView, type Member, type MemberProfile } from '@hereabouts/contract';
import { type NotNull, type RawBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { directChatWith, friendshipWith, mutualFriendIds } from '../access/friends';
import { canSeeMember, memberJson } from '../access/members';
import { readEvents } from '../events/event-view';

const EVENTS_SHOWN = 20;

function mutualFriends(viewerId: string): RawBuilder<Member[]> {
  return sql`(
    select coalesce(json_agg(${memberJson('friend')} order by friend.display_name), '[]')
    from users as friend
    where friend.id in ${mutualFriendIds(viewerId, 'users.id')} and users.id <> ${viewerId}
  )`;
}

async function readHostedEvents(
  ctx: Context,
  viewer: Viewer,
  hostId: string,
): Promise<EventView[]> {
  const events = await ctx.db
    .selectFrom('events')
    .select('id')
    .where((eb) => eb.and({ hostId, visibility: 'public', status: 'scheduled' }))
    .where('finishAt', '>', ctx.now())
    .orderBy('startAt')
    .limit(EVENTS_SHOWN)
    .execute();
  const eventIds = events.map(({ id }) => id);
  return readEvents(ctx, viewer, eventIds);
}

export async function readMemberProfile(
  ctx: Context,
  viewer: Viewer,
  userId: string,
): Promise<MemberProfile> {
  const row = await ctx.db
    .selectFrom('users')
    .select(['birthDate', 'bio', 'photoUrls', 'interests'])
    .select([
      memberJson('users').as('member'),
      mutualFriends(viewer.id).as('mutualFriends'),
      friendshipWith(viewer.id, 'users.id').as('friendship'),
      directChatWith(viewer.id, 'users.id').as('conversationId'),
    ])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where(canSeeMember(viewer.id, 'users.id'))
    .$narrowType<{ birthDate: NotNull }>()
    .executeTakeFirst();
  if (!row) throw new Refusal('member_not_available');

  const { member, birthDate, conversationId, ...profile } = row;
  return {
    ...member,
    ...profile,
    age: ageAt(birthDate, ctx.now()),
    conversationId: profile.friendship === 'friends' ? conversationId : null,
    events: await readHostedEvents(ctx, viewer, userId),
  };
}
