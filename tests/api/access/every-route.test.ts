import { api, clientEvents } from '@hereabouts/contract';
import { features } from '@hereabouts/server/src/features';
import { expect, test } from 'vitest';
import { TestSocket } from '../../support/socket';
import { setUpWorld } from '../world';
import { SECRET, setScene } from './scene';
import { OK, ROUTES, SOCKET_EVENTS } from './table';

// The host goes last, since only their calls should change the scene.
const CALLERS = ['guest', 'newcomer', 'suspended', 'stranger', 'host'];

const world = setUpWorld();

/** Tries one thing as every caller. A reply that tells an outsider a secret reads "leak". */
async function outcomesOf(attempt) {
  const scene = await setScene(world);
  const secrets = [SECRET, scene.host.email];
  const outcomes = {};

  for (const caller of CALLERS) {
    try {
      const reply = JSON.stringify(await attempt(scene[caller], scene));
      const leaks = caller !== 'host' && secrets.some((secret) => reply.includes(secret));
      outcomes[caller] = leaks ? 'leak' : OK;
    } catch (error) {
      outcomes[caller] = error.code ?? error.message;
    }
  }
  return outcomes;
}

test('the table has every route and socket event of the contract', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(Object.keys(api).sort());
  expect(Object.keys(SOCKET_EVENTS).sort()).toEqual(Object.keys(clientEvents).sort());
});

test('the server serves the routes of the contract and no others', () => {
  const served = [];
  const recorder = { route: ({ method, url }) => served.push(`${method} ${url}`) };

  for (const addRoute of features.flatMap(({ routes }) => routes))
    addRoute(recorder, world.server.ctx);

  const declared = Object.values(api).map(({ method, path }) => `${method} ${path}`);
  expect(served.sort()).toEqual(declared.sort());
});

test.each(Object.entries(ROUTES))(
  '%s answers each caller as the table says',
  async (name, [expected, request]) => {
    const outcomes = await outcomesOf((caller, scene) => caller.call(api[name], request?.(scene)));

    expect(outcomes).toEqual(expected);
  },
);

test.each(Object.entries(SOCKET_EVENTS))(
  '%s answers each caller as the table says',
  async (name, [expected, payload]) => {
    const outcomes = await outcomesOf(async ({ token }, scene) => {
      const socket = new TestSocket(world.url, token);
      world.sockets.push(socket);
      await socket.connected();
      const ack = await socket.ask(name, payload(scene));
      await scene.host.send(scene.event.conversationId, SECRET);
      return [ack, await socket.received('message:new')];
    });

    expect(outcomes).toEqual(expected);
  },
);
