import { z } from 'zod';
import { photoUrlSchema } from './media';
import { memberSchema } from './members';
import { type ClientEvents, clientIdSchema, type ErrorKinds, idSchema, type Routes } from './route';
import { paragraphSchema } from './text';

export const CHAT_LIMITS = { text: { max: 2000 }, replyPreview: 120 } as const;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  seq: z.number().int(),
  senderId: idSchema,
  sender: memberSchema,
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  replyToId: idSchema.nullable(),
  replyPreview: z.string().nullable(),
  createdAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const chatRoutes = {} as const satisfies Routes;

export const chatClientEvents = {
  'message:send': {
    summary: 'Stores a message. Repeating a `clientId` returns the message that it made',
    rate: { count: 300, seconds: 60 },
    payload: z.object({
      conversationId: idSchema,
      clientId: clientIdSchema,
      text: paragraphSchema(CHAT_LIMITS.text).nullish(),
      photoUrl: photoUrlSchema.nullish(),
      replyToId: idSchema.nullish(),
    }),
    reply: z.object({ message: messageSchema }),
  },
} as const satisfies ClientEvents;

export const chatServerEvents = { 'message:new': messageSchema };

export const chatErrors = {} as const satisfies ErrorKinds;
