import { errorKinds } from '@hereabouts/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpWorld } from '../world';
import { expectSeated, outcomeOf } from './ledger';

const world = setUpWorld();
const GUEST_COUNT = 5;

const MOVES = {
  join: ({ guest, event }) => guest.join(event),
  leave: ({ guest, event }) => guest.leave(event),
  approve: ({ host, guest, event }) => host.approve(event, guest),
  decline: ({ host, guest, event }) => host.decline(event, guest),
  remove: ({ host, guest, event }) => host.remove(event, guest),
  setLimit: ({ host, event, limit }) => host.updateEvent(event, { maxParticipants: limit }),
  makePrivate: ({ host, event }) => host.updateEvent(event, { visibility: 'private' }),
  makePublic: ({ host, event }) => host.updateEvent(event, { visibility: 'public' }),
};

const anyLimit = fc.constantFrom(2, 3, 4, null);

const anyMove = fc.record({
  // Moves that take seats weigh more, or the event would seldom be full.
  name: fc.oneof(
    fc.constantFrom('join', 'join', 'approve'),
    fc.constantFrom(...Object.keys(MOVES)),
  ),
  guestIndex: fc.nat(GUEST_COUNT - 1),
  limit: anyLimit,
});

const anyStory = fc.record({
  visibility: fc.constantFrom('public', 'private'),
  maxParticipants: anyLimit,
  /** The moves of one round are made at once. */
  rounds: fc.array(fc.array(anyMove, { minLength: 1, maxLength: 5 }), {
    minLength: 6,
    maxLength: 12,
  }),
});

async function whoBelievesTheyAreIn(guests, event) {
  const views = await Promise.all(guests.map((guest) => guest.getEvent(event)));
  return guests.filter((_, index) => views[index].participation === 'joined');
}

test('whatever members and host do, count, seats and chat agree and stay within the limit', async () => {
  const holds = fc.asyncProperty(anyStory, async ({ rounds, ...fields }) => {
    const [host, ...guests] = await world.members(1 + GUEST_COUNT);
    const event = await host.createEvent(fields);

    for (const moves of rounds) {
      const outcomes = await Promise.all(
        moves.map(({ name, guestIndex, limit }) =>
          outcomeOf(MOVES[name]({ host, guest: guests[guestIndex], event, limit })),
        ),
      );

      expect(outcomes.filter((code) => errorKinds[code]?.status >= 500)).toEqual([]);
      await expectSeated(world, event, [host, ...(await whoBelievesTheyAreIn(guests, event))]);
    }
  });

  await fc.assert(holds, { seed: 20270320, numRuns: 30 });
});
