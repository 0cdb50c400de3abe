import { MAX_PINS } from '@hereabouts/contract';
import { expect, test } from 'vitest';
import { mergeReply } from './merge-reply';

const contentOf = (...events) => ({ events, cells: [] });
const isDowntown = ({ place }) => place === 'downtown';

test('an event that the reply no longer has is dropped', () => {
  const known = contentOf({ id: 'a', place: 'downtown' });

  expect(mergeReply(known, contentOf(), isDowntown).events).toEqual([]);
});

test('an event that the reply was not about is kept', () => {
  const known = contentOf({ id: 'a', place: 'uptown' });

  expect(mergeReply(known, contentOf(), isDowntown)).toEqual(known);
});

test('an event that moved into the area is not shown twice', () => {
  const reply = contentOf({ id: 'a', place: 'downtown' });

  expect(mergeReply(contentOf({ id: 'a', place: 'uptown' }), reply, isDowntown)).toEqual(reply);
});

test('old events make room for new ones', () => {
  const known = contentOf(...Array.from({ length: MAX_PINS }, (_, id) => ({ id })));

  const { events } = mergeReply(known, contentOf({ id: 'new' }), isDowntown);

  expect(events).toHaveLength(MAX_PINS);
  expect(events).toContainEqual({ id: 'new' });
});
