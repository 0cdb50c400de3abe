import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { PHOTO_LIMITS } from '@hereabouts/contract';
import Fastify, {
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { toRefusal } from './failures';
import { Refusal } from './refusal';
import type { Settings } from './settings';

const MAX_BODY_BYTES = 64 * 1024;

function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request.log);
  void reply.status(refusal.status).type('application/json').send(refusal.body);
}

export async function createHttpApp(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.TRUST_PROXY,
    frameworkErrors: refuse,
    // Addresses hold positions, and a database error's details hold whole rows. Neither is logged.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: settings.LOG_LEVEL,
      serializers: {
        err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
      },
    },
  });

  await app.register(helmet);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(multipart, { limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, parts: 4 } });

  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(new Refusal('not_found'), request, reply));
  return app;
}
