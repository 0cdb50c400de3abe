import { config as loadEnvFile } from 'dotenv';
import { createSmtpMailer } from './core/outside/mailer';
import { readSettings } from './core/settings';
import { createIdentityProviders } from './features/identities/providers';
import { createServer } from './server';

// Under the 30 s after which most supervisors kill a process.
const SHUTDOWN_DEADLINE_MS = 25_000;

async function serve(): Promise<void> {
  loadEnvFile({ quiet: true });
  const settings = readSettings(process.env);
  const { app } = await createServer(settings, {
    now: () => new Date(),
    mailer: createSmtpMailer(settings),
    identityProviders: createIdentityProviders(settings),
    receiptVerifier: null,
    pushSender: null,
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  app.log.info('Finishing the requests under way');
  setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS);
  await app.close();
  process.exit();
}

serve().catch((error: Error) => {
  console.error(`Hereabouts could not start. ${error.message}`);
  process.exit(1);
});
