import type { ParsedRequestOf, ReplyOf, Route } from '@hereabouts/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from './context';
import { parseOrRefuse } from './refusal';
import { authorize, bearerToken, type Session, type Viewer } from './sessions';

interface CallerByAccess {
  public: unknown;
  session: { session: Session };
  account: { session: Session };
  member: { viewer: Viewer };
  moderator: { viewer: Viewer };
}

type Call<R extends Route> = ParsedRequestOf<R> &
  CallerByAccess[R['access']] & { request: FastifyRequest; reply: FastifyReply };

export type AddRoute = (app: FastifyInstance, ctx: Context) => void;

/** `?before=` says the same as leaving `before` out. */
function givenQuery({ query }: FastifyRequest): object {
  return Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ''));
}

/** Serves one route of the contract. `handle` runs only after access, rate and input are checked. */
export function route<R extends Route>(
  definition: R,
  handle: (ctx: Context, call: Call<R>) => ReplyOf<R> | Promise<ReplyOf<R>>,
): AddRoute {
  const { method, path, access, rate, params, query, body, produces } = definition;

  return (app, ctx) => {
    async function handler(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
      const token = bearerToken(request.headers.authorization);
      const session = access === 'public' ? null : await authorize(ctx, token, access);
      if (rate) await ctx.rateLimits.spend(method + path, session?.accountId ?? request.ip, rate);

      const call = {
        request,
        reply,
        session,
        viewer: session?.viewer,
        params: params && parseOrRefuse(params, request.params),
        query: query && parseOrRefuse(query, givenQuery(request)),
        body: body && parseOrRefuse(body, request.body),
      };
      // The compiler cannot follow that the checks above are the ones that `definition` names.
      const result = await handle(ctx, call as typeof call & Call<R>);

      if (produces) return reply.type(produces).send(result);
      return definition.reply ? reply.send(result) : reply.status(204).send();
    }

    // Only a page is shown by a browser, so only a page pays for the browser's security headers.
    app.route({ method, url: path, handler, helmet: produces?.startsWith('text/html') && {} });
  };
}
