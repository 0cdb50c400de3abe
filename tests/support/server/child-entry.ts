import { startTestServer } from './test-server';

const server = await startTestServer();
// Also fires when the test run dies, so that no server or database is left behind.
process.once('disconnect', () => server.stop().then(() => process.exit()));
process.on('message', () => server.restart().then(() => process.send('restarted')));
process.send(server.url);
