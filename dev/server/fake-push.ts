import type { Notice } from '@hereabouts/contract';
import type { PushSender } from '@hereabouts/server/src/core/outside/push-sender';
import type { FastifyInstance } from 'fastify';

export interface FakePush {
  pushSender: PushSender;
  sent: { token: string; notice: Notice }[];
  addRoutes: (app: FastifyInstance) => void;
}

export function createFakePush(): FakePush {
  const sent: FakePush['sent'] = [];
  return {
    sent,
    pushSender: {
      async send(targets, notice) {
        for (const { token } of targets) sent.push({ token, notice });
      },
    },
    addRoutes: (app) => app.get('/dev/push', () => sent),
  };
}
