import { z } from 'zod';
import { categorySchema } from './categories';
import { photoUrlSchema } from './media';
import { memberSchema } from './members';
import {
  type ClientEvents,
  clientIdSchema,
  type ErrorKinds,
  idParamsSchema,
  idSchema,
  type Routes,
} from './route';
import { paragraphSchema } from './text';

export const CHAT_LIMITS = {
  text: { max: 2000 },
  replyPreview: 120,
  page: { usual: 30, max: 200 },
  /** Counting stops here, so that a long-neglected chat costs no more than any other. */
  unreadCount: 999,
  /** How long after its event has ended a chat still takes messages. */
  openDaysAfterEnd: 7,
} as const;

/** A message's number within its conversation, from 1. */
const seqSchema = z.int32().min(0);

const quoteSchema = z.object({
  seq: seqSchema,
  sender: memberSchema,
  photoUrl: z.string().nullable(),
});

const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  seq: seqSchema,
  clientId: z.string(),
  senderId: idSchema,
  sender: memberSchema,
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  /** Width over height, so that a bubble has its size before the photo loads. */
  photoAspect: z.number().nullable(),
  replyToId: idSchema.nullable(),
  replyPreview: z.string().nullable(),
  /** Null on a reply means that the original is deleted, or hidden from this viewer. */
  replyTo: quoteSchema.nullable(),
  createdAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

const seqInQuery = z.coerce.number<number>().pipe(seqSchema).optional();

const pageQuerySchema = z
  .object({
    before: seqInQuery,
    after: seqInQuery,
    around: seqInQuery,
    limit: z.coerce
      .number<number>()
      .pipe(z.int().min(1).max(CHAT_LIMITS.page.max))
      .default(CHAT_LIMITS.page.usual),
  })
  .refine(
    ({ before, after, around }) =>
      [before, after, around].filter((seq) => seq !== undefined).length <= 1,
    { path: ['before'], error: 'Give only one of before, after and around' },
  );
export type PageQuery = z.output<typeof pageQuerySchema>;

const messagePageSchema = z.object({
  /** Oldest first. */
  messages: z.array(messageSchema),
  hasOlder: z.boolean(),
  hasNewer: z.boolean(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

const readOnlyReasonSchema = z.enum(['cancelled', 'hidden', 'ended', 'unfriended', 'deleted']);
export type ReadOnlyReason = z.infer<typeof readOnlyReasonSchema>;

export const READ_ONLY_WORDS: Record<ReadOnlyReason, string> = {
  cancelled: 'This event was cancelled, so its chat is read-only.',
  hidden: 'This event was taken down, so its chat is read-only.',
  ended: 'This event ended over a week ago, so its chat is read-only.',
  unfriended: 'You’re no longer friends, so this chat is read-only.',
  deleted: 'This account was deleted, so this chat is read-only.',
};

/** A chat as one viewer sees it. */
const conversationSchema = z.object({
  id: idSchema,
  type: z.enum(['event', 'direct']),
  /** The event's title, or the other member's name. */
  title: z.string(),
  eventId: idSchema.nullable(),
  category: categorySchema.nullable(),
  /** The other member of a direct chat. */
  member: memberSchema.nullable(),
  readOnlyReason: readOnlyReasonSchema.nullable(),
  /** Its text is cut to the length of a preview. */
  lastMessage: messageSchema
    .pick({ id: true, seq: true, sender: true, text: true, photoUrl: true, deletedAt: true })
    .nullable(),
  lastMessageAt: z.iso.datetime().nullable(),
  lastReadSeq: seqSchema,
  unreadCount: z.number().int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const readMarkerSchema = z.object({ userId: idSchema, seq: seqSchema });
export type ReadMarker = z.infer<typeof readMarkerSchema>;

export const chatRoutes = {
  getConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'The member’s chats, newest first, with unread counts',
    access: 'member',
    reply: z.object({ conversations: z.array(conversationSchema) }),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One of the member’s chats',
    access: 'member',
    params: idParamsSchema,
    reply: conversationSchema,
  },
  getMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'The newest messages, or those before, after or around a `seq`',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    reply: messagePageSchema,
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/messages/:id',
    summary: 'Erases one’s own message, its photo and the previews that quote it',
    access: 'member',
    params: idParamsSchema,
  },
} as const satisfies Routes;

export const chatClientEvents = {
  'conversation:join': {
    summary:
      'Marks a room as the open one and acks its latest `seq`. ' +
      'A premium member also gets its read markers, and then hears them move',
    payload: z.object({ conversationId: idSchema }),
    reply: z.object({ seq: seqSchema, readMarkers: z.array(readMarkerSchema) }),
  },
  'message:send': {
    summary: 'Stores a message. Repeating a `clientId` returns the message that it made',
    rate: { count: 300, seconds: 60 },
    payload: z
      .object({
        conversationId: idSchema,
        clientId: clientIdSchema,
        text: paragraphSchema(CHAT_LIMITS.text).nullish(),
        photoUrl: photoUrlSchema.nullish(),
        replyToId: idSchema.nullish(),
      })
      .refine(({ text, photoUrl }) => Boolean(text || photoUrl), {
        path: ['text'],
        error: 'Write a message or add a photo',
      }),
    reply: z.object({ message: messageSchema }),
  },
  'message:read': {
    summary: 'Moves the member’s read marker forward to `seq`',
    payload: z.object({ conversationId: idSchema, seq: seqSchema }),
    reply: z.object({}),
  },
} as const satisfies ClientEvents;

export const chatServerEvents = {
  'message:new': messageSchema,
  'message:deleted': z.object({
    conversationId: idSchema,
    messageId: idSchema,
    deletedAt: z.iso.datetime(),
  }),
  'message:read': readMarkerSchema.extend({ conversationId: idSchema }),
};

export const chatErrors = {
  chat_not_available: { status: 404, message: 'This chat isn’t available to you any more.' },
  chat_read_only: { status: 403, message: 'This chat is read-only.' },
} as const satisfies ErrorKinds;
