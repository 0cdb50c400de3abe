import { Client } from '../client';

/** A test server in the host's process. `options` are those of `startTestServer`. */
export async function startHostedServer(options = {}) {
  const host = new Client(process.env.TEST_HOST_URL);
  const { url } = await host.control('/start', options);

  return {
    url,
    restart: () => host.control('/restart', { url }),
    stop: () => host.control('/stop', { url }),
  };
}
