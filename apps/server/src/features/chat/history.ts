import type { Message, MessagePage, PageQuery } from '@hereabouts/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Context } from '../../core/context';
import { canSeeMember } from '../access/members';
import { canSeeQuote } from '../access/messages';
import { messageJson, withoutQuote } from './message-view';
import { requireConversation } from './require-conversation';

const HIGHEST_SEQ = 2 ** 31 - 1;

interface Search {
  conversationId: string;
  where: Expression<SqlBool>;
  order: 'asc' | 'desc';
  limit: number;
}

/** Messages as the viewer may see them. The caller has checked that they may read the chat. */
export async function findMessages(
  ctx: Context,
  viewerId: string,
  { conversationId, where, order, limit }: Search,
): Promise<Message[]> {
  const rows = await ctx.db
    .selectFrom('messages')
    .select([messageJson.as('message'), canSeeQuote(viewerId).as('seesQuote')])
    .where('conversationId', '=', conversationId)
    .where(where)
    .where(canSeeMember(viewerId, 'messages.senderId'))
    .orderBy('seq', order)
    .limit(limit)
    .execute();
  return rows.map(({ message, seesQuote }) => (seesQuote ? message : withoutQuote(message)));
}

/** Every page is so many messages up to and including one `seq`, and so many after it. */
interface Split {
  seq: number;
  olderCount: number;
  newerCount: number;
}

function splitOf({ before, after, around, limit }: PageQuery): Split {
  if (before !== undefined) return { seq: before - 1, olderCount: limit, newerCount: 0 };
  if (after !== undefined) return { seq: after, olderCount: 0, newerCount: limit };
  if (around !== undefined)
    return { seq: around, olderCount: Math.ceil(limit / 2), newerCount: Math.floor(limit / 2) };
  return { seq: HIGHEST_SEQ, olderCount: limit, newerCount: 0 };
}

export async function readMessages(
  ctx: Context,
  viewerId: string,
  conversationId: string,
  query: PageQuery,
): Promise<MessagePage> {
  await requireConversation(ctx, viewerId, conversationId);

  // One message too many on either side tells whether more lie that way.
  const { seq, olderCount, newerCount } = splitOf(query);
  const [older, newer] = await Promise.all([
    findMessages(ctx, viewerId, {
      conversationId,
      where: sql`seq <= ${seq}`,
      order: 'desc',
      limit: olderCount + 1,
    }),
    findMessages(ctx, viewerId, {
      conversationId,
      where: sql`seq > ${seq}`,
      order: 'asc',
      limit: newerCount + 1,
    }),
  ]);

  return {
    messages: [...older.slice(0, olderCount).reverse(), ...newer.slice(0, newerCount)],
    hasOlder: older.length > olderCount,
    hasNewer: newer.length > newerCount,
  };
}
