import { type Notice, noticeSchema } from '@hereabouts/contract';
import type { PushSender } from '@hereabouts/server/src/core/outside/push-sender';
import type { FastifyInstance } from 'fastify';

export interface FakePush {
  pushSender: PushSender;
  /** Every push, oldest first. */
  sent: { token: string; notice: Notice }[];
  addRoutes: (app: FastifyInstance) => void;
}

interface ForPhone {
  Params: { token: string };
}

/** A push service that holds each phone's pushes until its stand-in collects them. */
export function createFakePush(): FakePush {
  const sent: FakePush['sent'] = [];
  const waiting = new Map<string, Notice[]>();

  function hold(token: string, notice: Notice): void {
    sent.push({ token, notice });
    waiting.set(token, [...(waiting.get(token) ?? []), notice]);
  }

  function handOver(token: string): Notice[] {
    const notices = waiting.get(token) ?? [];
    waiting.delete(token);
    return notices;
  }

  return {
    sent,
    pushSender: {
      async send(targets, notice) {
        for (const { token } of targets) hold(token, notice);
      },
    },
    addRoutes(app) {
      app.get('/dev/push', () => sent);
      app.post<ForPhone>('/dev/push/:token', async ({ params, body }) =>
        hold(params.token, noticeSchema.parse(body)),
      );
      app.delete<ForPhone>('/dev/push/:token', ({ params }) => handOver(params.token));
    },
  };
}
