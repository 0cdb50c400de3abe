import { constants as zlib } from 'node:zlib';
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
import { describeForLog } from './logging';
import { Refusal } from './refusal';
import type { Settings } from './settings';

const MAX_BODY_BYTES = 64 * 1024;
// Twice what the app allows an upload.
const RECEIVE_TIMEOUT_MS = 120_000;
// Up to this size, compressing at once costs less than handing the work to another thread.
const COMPRESS_AT_ONCE_BYTES = 128 * 1024;

const STANDARD_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request.log);
  void reply.status(refusal.status).type('application/json').send(refusal.body);
}

function hasBody({ headers }: FastifyRequest): boolean {
  return Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
}

export async function createHttpApp(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    return503OnClosing: false,
    trustProxy: settings.TRUST_PROXY,
    frameworkErrors: refuse,
    // Addresses hold positions.
    logController: new LogController({ disableRequestLogging: true }),
    logger: { level: settings.LOG_LEVEL, serializers: { err: describeForLog } },
  });

  await app.register(helmet, { global: false });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: zlib.Z_BEST_SPEED },
    syncThreshold: COMPRESS_AT_ONCE_BYTES,
    globalDecompression: false,
  });
  await app.register(multipart, { limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, parts: 4 } });

  app.addHook('onRequest', (request, reply, done) => {
    // Many clients name a content type on every call, and Fastify would refuse the empty body.
    if (!hasBody(request)) delete request.raw.headers['content-type'];
    reply.headers(STANDARD_HEADERS);
    done();
  });
  // Otherwise a request that is under way leaves its connection open, and the server waiting for it.
  app.addHook('preClose', async () => void (app.server.keepAliveTimeout = 1));

  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(new Refusal('not_found'), request, reply));
  return app;
}
