import { randomUUID } from 'node:crypto';
import { api, clientEvents, errorKinds } from '@hereabouts/contract';
import { CHICAGO } from '@hereabouts/dev/protocol';
import * as fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { HOUR } from '../../support/time';
import { setUpWorld } from '../world';
import { runsFor, validInput, withOneOddValue } from './odd-values';

const world = setUpWorld();
let member, examples, idsByPath;

beforeEach(async () => {
  // A refusal for rate would come before the check that is under test.
  vi.spyOn(world.server.ctx.rateLimits, 'spend').mockResolvedValue();

  member = await world.member({ role: 'moderator', premium: true });
  const guest = await world.member();
  const event = await member.createEvent();
  await guest.join(event);
  const message = await member.send(event.conversationId, 'Hello');

  idsByPath = { events: event.id, conversations: event.conversationId, messages: message.id };
  examples = {
    id: guest.id,
    userId: guest.id,
    targetId: guest.id,
    eventIds: [event.id],
    conversationId: event.conversationId,
    replyToId: message.id,
    email: member.email,
    code: '123456',
    clientId: 'first',
    birthDate: '1990-01-01',
    cityId: CHICAGO.cityId,
    startAt: world.timeIn(2 * HOUR),
    endAt: world.timeIn(3 * HOUR),
    maxParticipants: 10,
    bbox: '-88,41,-87,42',
    near: '41.9,-87.6',
    timeZone: 'America/Chicago',
    categories: 'other',
    before: undefined,
    after: undefined,
    coverUrl: null,
    photoUrl: null,
    photoUrls: [await member.upload('profile', await world.jpeg({ width: 8, height: 8 }))],
    selfieUrl: `/media/${randomUUID()}`,
  };
});

/** A URL cannot hold half of a surrogate pair, nor anything but text. */
function toUrlText(value) {
  return (typeof value === 'string' ? value : `${JSON.stringify(value)}`).toWellFormed();
}

/** A repeated client id would be answered from the first call, with nothing stored. */
function withFreshClientId(input) {
  return input?.clientId === examples.clientId ? { ...input, clientId: randomUUID() } : input;
}

function send(caller, { method, path }, { params, query, body }) {
  const pathname = path.replace(/:(\w+)/g, (_, key) =>
    encodeURIComponent(toUrlText(params?.[key])),
  );
  const given = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(
    given.slice(0, 20).map(([key, value]) => [key, toUrlText(value)]),
  );
  return fetch(`${world.url}${pathname}?${search}`, {
    method,
    headers: { authorization: `Bearer ${caller.token}`, 'content-type': 'application/json' },
    body: method === 'GET' ? undefined : JSON.stringify(withFreshClientId(body)),
  });
}

test.each(Object.values(api))('odd values never break $method $path', async (route) => {
  const nothing = z.object({});
  const { params = nothing, query = nothing, body = nothing } = route;
  const id = idsByPath[route.path.split('/')[1]] ?? examples.id;
  const valid = validInput(z.object({ params, query, body }), { ...examples, id });

  await fc.assert(
    fc.asyncProperty(withOneOddValue(valid), async (request) => {
      const caller =
        route === api.createProfile ? await world.member({ onboarded: false }) : member;

      const reply = await send(caller, route, request);

      expect(reply.status, await reply.text()).toBeLessThan(500);
    }),
    runsFor(valid),
  );
});

test.each(Object.keys(clientEvents))('odd values never break %s', async (name) => {
  const socket = await member.connect();
  const valid = validInput(z.object({ payload: clientEvents[name].payload }), examples);

  await fc.assert(
    fc.asyncProperty(withOneOddValue(valid), async ({ payload }) => {
      const { error } = await socket.io.emitWithAck(name, withFreshClientId(payload));

      expect(errorKinds[error?.code]?.status ?? 200).toBeLessThan(500);
    }),
    runsFor(valid),
  );
});

test.each([...Object.keys(clientEvents), 'error', 'no-such-event', 7])(
  'a socket still works after %s is sent with no ack callback',
  async (name) => {
    const socket = await member.connect();

    socket.io.emit(name);
    socket.io.emit(name, { conversationId: examples.conversationId }, 'not a function');

    expect(await socket.send(examples.conversationId, 'Still here')).toMatchObject({ seq: 2 });
  },
);
