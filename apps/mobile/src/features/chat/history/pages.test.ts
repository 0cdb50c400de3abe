import { expect, test } from 'vitest';
import { covers, endOf, hasLost, merge, withDeletion, withMessage } from './pages';

const DELETED_AT = '2027-03-20T18:00:00.000Z';

function message(seq, fields) {
  return { id: `id-${seq}`, seq, text: `Message ${seq}`, deletedAt: null, ...fields };
}

function page(seqs, ends) {
  return { messages: seqs.map((seq) => message(seq)), hasOlder: false, hasNewer: false, ...ends };
}

test('merged pages hold each message once, in order, and keep their outer ends', () => {
  const held = page([3, 4], { hasOlder: true, hasNewer: true });
  const older = page([1, 2, 3], { hasNewer: true });

  expect(merge(held, older)).toEqual(page([1, 2, 3, 4], { hasNewer: true }));
});

test('a message that arrives out of order takes its place', () => {
  expect(withMessage(page([1, 3]), message(2))).toEqual(page([1, 2, 3]));
});

test('a new message is not tacked on to a page from further back', () => {
  const furtherBack = page([1, 2], { hasNewer: true });

  expect(withMessage(furtherBack, message(90))).toBe(furtherBack);
});

test('an ack that arrives after the deletion does not bring the words back', () => {
  const deleted = withDeletion(page([1]), 'id-1', DELETED_AT);

  expect(withMessage(deleted, message(1)).messages).toMatchObject([{ text: null }]);
});

test('a deletion empties the quotes of an original that is not on the page', () => {
  const reply = message(50, { replyToId: 'id-1', replyPreview: 'Message 1', replyTo: { seq: 1 } });

  const { messages } = withDeletion({ messages: [reply] }, 'id-1', DELETED_AT);

  expect(messages).toMatchObject([{ replyToId: 'id-1', replyPreview: null, replyTo: null }]);
});

test('a page covers the numbers of hidden senders between its ends, and none beyond', () => {
  const middle = page([10, 12], { hasOlder: true, hasNewer: true });

  expect([9, 10, 11, 12, 13].filter((seq) => covers(middle, seq))).toEqual([10, 11, 12]);
});

test('a message counts as lost only where the page would hold it', () => {
  const newest = page([10, 12], { hasOlder: true });

  expect([9, 10, 11].filter((seq) => hasLost(newest, seq))).toEqual([11]);
});

test('the end of a long page knows that older messages exist', () => {
  const seqs = Array.from({ length: 31 }, (_, index) => index + 1);

  expect(endOf(page(seqs))).toEqual(page(seqs.slice(1), { hasOlder: true }));
});
