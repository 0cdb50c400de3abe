import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';
import { TEST_LOGINS } from './protocol';
import { seedDemoCity } from './seed';
import { configuredDatabaseUrl, createDatabaseIfMissing } from './server/database';
import { createDevServer } from './server/dev-server';

/** This machine as a phone on the same network reaches it. */
function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((one) => one?.family === 'IPv4' && !one.internal)?.address ?? 'localhost';
}

async function start(): Promise<void> {
  const databaseUrl = configuredDatabaseUrl();
  const { PORT = '3000', PHONE_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;
  const host = networkAddress();

  await createDatabaseIfMissing(databaseUrl);
  const { app, ctx } = await createDevServer({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://${host}:${PORT}`,
    MEDIA_DIR: '.data/media',
  });
  console.log('Filling the demo city…');
  await seedDemoCity(ctx);
  await app.listen({ host: '0.0.0.0', port: Number(PORT) });

  console.log(`
Hereabouts is running. Ctrl-C ends it.

  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone (Expo Go)  exp://${host}:${PHONE_PORT}  (see docs/phone.md first)
  Server           http://localhost:${PORT}
  Mailbox          http://localhost:${PORT}/dev/mail

Test logins, each one tap under "dev" at the edge of the app:
${TEST_LOGINS.map(({ email, label }) => `  ${email.padEnd(24)} ${label}`).join('\n')}
`);

  // Not EXPO_OFFLINE: that hides the Expo account, without which an iPhone's Expo Go opens nothing.
  const env = {
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_PORT: PORT,
  };
  const bundlers = concurrently(
    [
      { name: 'phone', command: `expo start dev/phone --go --port ${PHONE_PORT}`, env },
      { name: 'preview', command: `expo start dev/preview --port ${PREVIEW_PORT}`, env },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await bundlers.result.catch(() => (process.exitCode = 1));
  await app.close();
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
