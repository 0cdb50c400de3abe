import type { Evidence, ReportTarget } from '@hereabouts/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';

// Blocks are not asked about here: an offender must not escape a report by blocking the reporter.

/** What a report points at, as it is now. */
export interface Reported extends Evidence {
  authorId: string;
}

async function readProfile(ctx: Context, userId: string): Promise<Reported> {
  const profile = await ctx.db
    .selectFrom('users')
    .select(['id as authorId', 'displayName as title', 'bio as text', 'photoUrls'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new Refusal('member_not_available'));
  return { ...profile, place: null };
}

async function readEvent(ctx: Context, eventId: string): Promise<Reported> {
  const { coverUrl, ...event } = await ctx.db
    .selectFrom('events')
    .select(['hostId as authorId', 'title', 'placeName as place', 'description as text'])
    .select('coverUrl')
    .where('id', '=', eventId)
    .where('status', '<>', 'hidden')
    .executeTakeFirstOrThrow(() => new Refusal('event_not_available'));
  return { ...event, photoUrls: coverUrl ? [coverUrl] : [] };
}

/** Former guests count, or a host could stop a report by removing the one who is writing it. */
function isOrWasInChat(userId: string): RawBuilder<boolean> {
  return sql`(
    exists (
      select from conversation_members
      where conversation_id = conversations.id and user_id = ${userId}
    ) or exists (
      select from participations
      where event_id = conversations.event_id and user_id = ${userId} and state in ('left', 'removed')
    )
  )`;
}

async function readMessage(ctx: Context, messageId: string, reporterId: string): Promise<Reported> {
  const { photoUrl, deletedAt, ...message } = await ctx.db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .leftJoin('events', 'events.id', 'conversations.eventId')
    .select(['senderId as authorId', 'events.title as place', 'text', 'photoUrl', 'deletedAt'])
    .where('messages.id', '=', messageId)
    .where(isOrWasInChat(reporterId))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  if (deletedAt) {
    throw new Refusal('not_found', 'That message was deleted. You can still report its sender.');
  }
  return { ...message, title: null, photoUrls: photoUrl ? [photoUrl] : [] };
}

export function readReported(
  ctx: Context,
  reporterId: string,
  { targetType, targetId }: ReportTarget,
): Promise<Reported> {
  switch (targetType) {
    case 'user':
      return readProfile(ctx, targetId);
    case 'event':
      return readEvent(ctx, targetId);
    case 'message':
      return readMessage(ctx, targetId, reporterId);
  }
}
