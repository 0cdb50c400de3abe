import { z } from 'zod';

/**
 * Who may call a route, from widest to narrowest:
 * `session` is any valid token, a suspended member's too; `account` is signed in but perhaps
 * not onboarded; `member` has a profile.
 */
export type Access = 'public' | 'session' | 'account' | 'member' | 'moderator';

export interface Rate {
  count: number;
  seconds: number;
}

/** One HTTP call. The server, the app, the tests and the OpenAPI document all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** Counted per account, or per client address on a public route. */
  rate?: Rate;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A JSON reply. With neither this nor `produces`, the route answers 204. */
  reply?: z.ZodType;
  produces?: 'image/jpeg' | 'text/html; charset=utf-8';
}

export type Routes = Record<string, Route>;

/** One event that the app sends over the socket, and what its ack carries. */
export interface ClientEvent {
  summary: string;
  rate?: Rate;
  payload: z.ZodType;
  reply: z.ZodType;
}

export type ClientEvents = Record<string, ClientEvent>;

/** Each error code with its HTTP status and the words that a member reads. */
export type ErrorKinds = Record<string, { status: number; message: string }>;

type RequestPart<R> = Extract<keyof R, 'params' | 'query' | 'body'>;

/** What a caller sends. */
type RequestOf<R extends Route> = { [Part in RequestPart<R>]: z.input<R[Part]> };

/** What the server gets, after validation. */
export type ParsedRequestOf<R extends Route> = { [Part in RequestPart<R>]: z.output<R[Part]> };

export type ReplyOf<R extends Route> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : unknown;

/** Lets a caller leave the request out when the route takes nothing. */
export type RequestArgs<R extends Route> = [RequestPart<R>] extends [never]
  ? [request?: RequestOf<R>]
  : [request: RequestOf<R>];

export const idSchema = z.uuid('That id is not valid').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An id that the sender makes up, so that the server can recognise a retry. */
export const clientIdSchema = z.string().regex(/^[\w.:-]{1,64}$/, 'That client id is not valid');

interface HttpRequest {
  method: Route['method'];
  url: string;
  params: unknown;
  data: unknown;
}

/** Lays a request out the way axios takes it. */
export function toHttpRequest(
  route: Route,
  request: { params?: unknown; query?: unknown; body?: unknown } = {},
): HttpRequest {
  const pathValues = new Map(Object.entries(request.params ?? {}));
  return {
    method: route.method,
    url: route.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(String(pathValues.get(name))),
    ),
    params: request.query,
    data: route.method === 'GET' ? undefined : (request.body ?? {}),
  };
}
