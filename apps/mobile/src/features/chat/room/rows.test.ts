import { expect, test } from 'vitest';
import { buildRows } from './rows';

function sent(seq, senderId, createdAt = '2027-03-20T18:00:00-04:00') {
  return { seq, senderId, clientId: `client-${seq}`, createdAt, deletedAt: null };
}

function rowsOf(messages, { hasOlder = false, hasNewer = false, ...contents } = {}) {
  const page = { messages, hasOlder, hasNewer };
  return buildRows({
    page,
    myId: 'me',
    outgoing: [],
    firstUnreadSeq: null,
    formerTopSeqs: [],
    readMarkers: [],
    ...contents,
  });
}

function bubblesOf(messages, contents) {
  return rowsOf(messages, contents).filter(({ kind }) => kind === 'bubble');
}

test('a day pill stands at the phone’s midnight, not UTC’s', () => {
  const rows = rowsOf([
    sent(1, 'maya', '2027-03-20T19:00:00-04:00'),
    sent(2, 'maya', '2027-03-20T23:59:00-04:00'),
    sent(3, 'maya', '2027-03-21T00:01:00-04:00'),
  ]);

  expect(rows.map(({ kind }) => kind)).toEqual(['day', 'bubble', 'bubble', 'day', 'bubble']);
});

test('no day pill stands on top while older messages are still to load', () => {
  expect(rowsOf([sent(31, 'maya')], { hasOlder: true })).toMatchObject([{ kind: 'bubble' }]);
});

test('a group ends with its sender, or after five minutes', () => {
  const bubbles = bubblesOf([
    sent(1, 'maya'),
    sent(2, 'maya'),
    sent(3, 'leo'),
    sent(4, 'leo', '2027-03-20T18:05:00-04:00'),
  ]);

  expect(bubbles.map(({ startsGroup }) => startsGroup)).toEqual([true, false, true, true]);
});

test('a message that is both in the history and in the outbox has one bubble', () => {
  const { seq, ...unacked } = sent(1, 'me');

  expect(bubblesOf([sent(1, 'me')], { outgoing: [unacked] })).toMatchObject([{ message: { seq } }]);
});

test('unsent messages do not follow a page from further back', () => {
  const { seq, ...unsent } = sent(90, 'me');

  expect(bubblesOf([sent(1, 'maya')], { hasNewer: true, outgoing: [unsent] })).toHaveLength(1);
});

test('"Seen by" stands under one’s own messages, wherever the count changes', () => {
  const readMarkers = [{ seq: 2 }, { seq: 4 }];

  const bubbles = bubblesOf([sent(1, 'me'), sent(2, 'me'), sent(3, 'me'), sent(4, 'leo')], {
    readMarkers,
  });

  expect(bubbles.map(({ seenBy }) => seenBy)).toEqual([0, 2, 1, 0]);
});
