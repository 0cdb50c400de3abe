// Runs test servers for Jest and Playwright, which replace Node's globals or loader. One process
// serves a whole run, since loading the server's code takes longer than most files' tests do.
import { fastify } from 'fastify';
import { startTestServer } from './test-server';

const servers = new Map();
const host = fastify();

host.post('/start', async ({ body }) => {
  const server = await startTestServer(body);
  servers.set(server.url, server);
  return { url: server.url };
});

host.post('/restart', ({ body }) => servers.get(body.url).restart());

host.post('/stop', async ({ body }) => {
  await servers.get(body.url).stop();
  servers.delete(body.url);
});

// Also fires when the test run dies, so that no server or database is left behind.
process.once('disconnect', async () => {
  await Promise.all([...servers.values()].map((server) => server.stop()));
  process.exit();
});
process.send(await host.listen({ host: '127.0.0.1', port: 0 }));
