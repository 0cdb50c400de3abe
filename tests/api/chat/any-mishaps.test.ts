import { createCourier } from '@hereabouts/mobile/src/features/chat/outbox/courier';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventWith, textsSeenBy } from '../../support/chat';
import { setUpWorld } from '../world';

const world = setUpWorld();
const TEXTS = ['1', '2', '3', '4', '5', '6'];

/** What becomes of one attempt to send. */
const fate = fc.constantFrom(
  'is acked',
  'is lost',
  'loses its ack',
  'crosses its own retry',
  'arrives after everything else',
  'is cut off by a restart of the app',
);

/** Runs the app's own courier against the real server, over a link that deals out `fates`. */
async function sendThrough(fates, sender, chat) {
  const oldConnection = await sender.connect();
  const outbox = TEXTS.map((text) => ({ conversationId: chat, clientId: text, text }));
  const crossing = [];
  const stragglers = [];

  await new Promise((resolve) => {
    let courier;

    function startApp() {
      courier?.stop();
      courier = createCourier({ waiting: () => outbox, save: async () => undefined, advance });
    }

    async function advance(message) {
      const outcome = fates.shift() ?? 'is acked';
      if (outcome === 'is acked') {
        await sender.send(chat, message);
        outbox.splice(outbox.indexOf(message), 1);
        return outbox.length === 0 && resolve(courier.stop());
      }

      if (outcome === 'loses its ack') await sender.send(chat, message);
      if (outcome === 'crosses its own retry') crossing.push(oldConnection.send(chat, message));
      if (outcome === 'arrives after everything else') stragglers.unshift(message);
      if (outcome === 'is cut off by a restart of the app')
        await sender.send(chat, message).then(startApp);
      setImmediate(() => courier.wake());
      throw new Error('No answer');
    }

    startApp();
    courier.wake();
  });

  await Promise.all([...crossing, ...stragglers.map((late) => oldConnection.send(chat, late))]);
}

test('whatever is dropped and retried, each message is delivered once, in order', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fate, { maxLength: 20, size: 'max' }), async (fates) => {
      const [sender, reader] = await world.members(2);
      const { conversationId: chat } = await eventWith(sender, reader);
      const socket = await reader.connect();

      await sendThrough([...fates], sender, chat);

      const heard = (await socket.received('message:new')).sort((a, b) => a.seq - b.seq);
      expect(heard.map(({ text }) => text)).toEqual(TEXTS);
      expect(await textsSeenBy(reader, chat)).toEqual(TEXTS);
    }),
    { seed: 4, numRuns: 40 },
  );
});
