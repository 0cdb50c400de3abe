import { describe, expect, test } from 'vitest';
import { mainActionOf, standingOf, wayOutOf } from './standing';

const VIEWERS = {
  new: { participation: null },
  left: { participation: 'left' },
  requested: { participation: 'requested' },
  joined: { participation: 'joined' },
  declined: { participation: 'declined' },
  removed: { participation: 'removed' },
  host: { participation: 'joined', isHost: true },
};

const EVENTS = {
  open: {},
  full: { participantCount: 6 },
  private: { visibility: 'private' },
  cancelled: { status: 'cancelled' },
  ended: { status: 'ended' },
};

function view(viewer, event) {
  return {
    status: 'scheduled',
    visibility: 'public',
    participantCount: 3,
    maxParticipants: 6,
    host: { displayName: 'Noor' },
    ...VIEWERS[viewer],
    ...EVENTS[event],
  };
}

test.each([
  ['new', 'open', undefined, 'join', undefined],
  ['new', 'full', undefined, 'join', undefined],
  ['left', 'open', undefined, 'join', undefined],
  ['requested', 'open', 'Waiting for Noor', 'note', 'Withdraw'],
  ['requested', 'full', 'Full, still waiting', 'note', 'Withdraw'],
  ['joined', 'open', 'You’re in', 'chat', 'Leave'],
  ['joined', 'full', 'You’re in', 'chat', 'Leave'],
  ['declined', 'open', 'Not accepted', null, undefined],
  ['declined', 'full', 'Not accepted', null, undefined],
  ['removed', 'open', 'Removed by the host', null, undefined],
  ['removed', 'full', 'Removed by the host', null, undefined],
  ['host', 'open', 'You’re hosting', 'chat', undefined],
  ['host', 'full', 'You’re hosting', 'chat', undefined],
])('%s viewer, %s event: what it reads and offers', (viewer, state, label, action, wayOut) => {
  const event = view(viewer, state);

  expect(standingOf(event)?.label).toBe(label);
  expect(mainActionOf(event)).toBe(action);
  expect(wayOutOf(event)?.label).toBe(wayOut);
});

describe.each([
  ['cancelled', 'Cancelled'],
  ['ended', 'Ended'],
])('once %s', (state, label) => {
  test.each(Object.keys(VIEWERS))('a %s viewer reads so, and keeps at most the chat', (viewer) => {
    const event = view(viewer, state);

    expect(standingOf(event).label).toBe(label);
    expect(mainActionOf(event)).toBe(['joined', 'host'].includes(viewer) ? 'chat' : null);
    expect(wayOutOf(event)).toBeNull();
  });
});

test.each([
  ['joined', 'open', false],
  ['joined', 'full', true],
  ['joined', 'private', true],
  ['requested', 'private', false],
  ['requested', 'full', true],
])('whether a %s viewer is asked before leaving a %s event: %s', (viewer, state, asks) => {
  expect(wayOutOf(view(viewer, state)).question !== null).toBe(asks);
});
