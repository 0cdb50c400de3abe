import type { Message, MessagePage, PageQuery } from '@hereabouts/contract';
import type { SelectQueryBuilder } from 'kysely';
import { compileOnce } from '../../core/compile-once';
import type { Context } from '../../core/context';
import type { Database } from '../../core/database';
import type { Tables } from '../../core/tables';
import { canSeeMember } from '../access/members';
import { canSeeQuote } from '../access/messages';
import { messageJson, withoutQuote } from './message-view';
import { requireConversation } from './require-conversation';

const HIGHEST_SEQ = 2 ** 31 - 1;

type Row = { message: Message; seesQuote: boolean };

/** A chat and a viewer. The caller has checked that the viewer may read it. */
interface Reading {
  viewerId: string;
  conversationId: string;
}

function selectMessages(
  db: Database,
  { viewerId, conversationId }: Reading,
): SelectQueryBuilder<Tables, 'messages', Row> {
  return db
    .selectFrom('messages')
    .select([messageJson.as('message'), canSeeQuote(viewerId).as('seesQuote')])
    .where('conversationId', '=', conversationId)
    .where(canSeeMember(viewerId, 'messages.senderId'));
}

function toMessage({ message, seesQuote }: Row): Message {
  return seesQuote ? message : withoutQuote(message);
}

export async function findOwnMessage(
  ctx: Context,
  reading: Reading,
  clientId: string,
): Promise<Message | undefined> {
  const row = await selectMessages(ctx.db, reading)
    .where('senderId', '=', reading.viewerId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  return row && toMessage(row);
}

type Stretch = Reading & { seq: number; limit: number };

const selectUpTo = compileOnce((db, { seq, limit, ...reading }: Stretch) =>
  selectMessages(db, reading).where('seq', '<=', seq).orderBy('seq', 'desc').limit(limit),
);

const selectAfter = compileOnce((db, { seq, limit, ...reading }: Stretch) =>
  selectMessages(db, reading).where('seq', '>', seq).orderBy('seq').limit(limit),
);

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
    selectUpTo(ctx.db, { viewerId, conversationId, seq, limit: olderCount + 1 }),
    seq === HIGHEST_SEQ
      ? []
      : selectAfter(ctx.db, { viewerId, conversationId, seq, limit: newerCount + 1 }),
  ]);

  return {
    messages: [...older.slice(0, olderCount).reverse(), ...newer.slice(0, newerCount)].map(
      toMessage,
    ),
    hasOlder: older.length > olderCount,
    hasNewer: newer.length > newerCount,
  };
}
