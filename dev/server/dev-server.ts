import cors from '@fastify/cors';
import { emailSchema } from '@hereabouts/contract';
import type { Outside } from '@hereabouts/server/src/core/context';
import { createSmtpMailer } from '@hereabouts/server/src/core/outside/mailer';
import { readSettings } from '@hereabouts/server/src/core/settings';
import { signIn } from '@hereabouts/server/src/features/auth/sign-in';
import { createServer, type Server } from '@hereabouts/server/src/server';
import { createFakeIdentityProviders } from './fake-identities';
import { createFakePush, type FakePush } from './fake-push';
import { createFakeStore } from './fake-store';
import { type Mailbox, openMailbox } from './mailbox';

export interface DevServer extends Server {
  mailbox: Mailbox;
  push: FakePush;
}

/** The real server, handed a mailbox, a fake store, fake push and fake identities. */
export async function createDevServer(
  environment: Record<string, string | undefined>,
  replacements: Partial<Outside> = {},
): Promise<DevServer> {
  const { now = () => new Date() } = replacements;
  const mailbox = await openMailbox();
  const store = createFakeStore(now);
  const push = createFakePush();
  const settings = readSettings({
    SECRET_KEY: 'a key for development only, never for a release',
    MAIL_FROM: 'Hereabouts <hello@hereabouts.test>',
    SUPPORT_EMAIL: 'support@hereabouts.test',
    SMTP_URL: mailbox.smtpUrl,
    LOG_LEVEL: 'warn',
    ...environment,
  });

  const { app, ctx } = await createServer(settings, {
    now,
    mailer: createSmtpMailer(settings),
    identityProviders: createFakeIdentityProviders(),
    receiptVerifier: store.receiptVerifier,
    pushSender: push.pushSender,
    ...replacements,
  });

  // The browser preview calls from another port. A phone has no such rule.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 3600 });

  for (const standIn of [mailbox, store, push]) standIn.addRoutes(app);
  app.post<{ Body: { email: string } }>('/dev/sign-in', ({ body }) => {
    const email = emailSchema.parse(body.email);
    return signIn(ctx, { provider: 'email', subject: email, email });
  });
  app.addHook('onClose', mailbox.close);

  return { app, ctx, mailbox, push };
}
