import { z } from 'zod';
import { chatClientEvents, chatServerEvents } from './chat';
import type { ErrorBody } from './errors';
import { eventClientEvents } from './events';
import { mapClientEvents } from './map';
import { noticeSchema } from './notices';
import { idSchema } from './route';

/** What the app sends. Each is acked with its reply or with `{error}`. */
export const clientEvents = { ...eventClientEvents, ...mapClientEvents, ...chatClientEvents };

/** What the server sends. The `:update` events only say what to fetch again. */
export const serverEvents = {
  'event:update': z.object({ eventId: idSchema }),
  'plan:update': z.object({ eventId: idSchema }),
  'friends:update': z.object({}),
  'me:update': z.object({}),
  /** Who this member may see has changed, so anything cached may be out of bounds. */
  'visibility:update': z.object({}),
  notice: noticeSchema,
  ...chatServerEvents,
};

export type ClientEventName = keyof typeof clientEvents;
export type ServerEventName = keyof typeof serverEvents;

type ClientEventOf<Name extends ClientEventName> = (typeof clientEvents)[Name];

export type ClientPayload<Name extends ClientEventName> = z.input<ClientEventOf<Name>['payload']>;
export type ParsedPayload<Name extends ClientEventName> = z.output<ClientEventOf<Name>['payload']>;
export type AckReply<Name extends ClientEventName> = z.output<ClientEventOf<Name>['reply']>;
export type Ack<Name extends ClientEventName> = AckReply<Name> & { error?: ErrorBody };
export type ServerPayload<Name extends ServerEventName> = z.output<(typeof serverEvents)[Name]>;
