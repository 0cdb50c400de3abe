import { expect, test } from 'vitest';
import { pageOf } from '../../support/chat';
import { setUpWorld } from '../world';

const world = setUpWorld();

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a call that needs no body works without one, though it names %s',
  async (contentType) => {
    const [host, guest] = await world.members(2);
    const event = await host.createEvent();

    const reply = await fetch(`${world.url}/events/${event.id}/join`, {
      method: 'POST',
      headers: { authorization: `Bearer ${guest.token}`, 'content-type': contentType },
    });

    expect(await reply.json()).toMatchObject({ participation: 'joined' });
  },
);

test('an empty query value counts as left out', async () => {
  const host = await world.member();
  const { conversationId } = await host.createEvent();
  await host.send(conversationId, 'Hello');

  const page = await pageOf(host, conversationId, { before: '' });

  expect(page.messages).toMatchObject([{ text: 'Hello' }]);
});
