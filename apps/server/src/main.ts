import { config as loadEnvFile } from 'dotenv';
import { createSmtpMailer } from './core/outside/mailer';
import { readSettings } from './core/settings';
import { createIdentityProviders } from './features/identities/providers';
import { createServer } from './server';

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

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
}

serve().catch((error: Error) => {
  console.error(`Hereabouts could not start. ${error.message}`);
  process.exit(1);
});
