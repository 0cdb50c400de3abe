import { expect, test } from 'vitest';
import { digitsOf, lineSchema, paragraphSchema } from './text';

const name = lineSchema({ min: 2, max: 5 });

test('an emoji counts as one character', () => {
  expect(name.parse('🌮🌮🌮🌮🌮')).toBe('🌮🌮🌮🌮🌮');
});

test('one character past the limit is refused in words', () => {
  expect(name.safeParse('🌮🌮🌮🌮🌮🌮').error.issues[0].message).toBe('Use 5 characters or fewer');
});

test('an accent typed as a mark of its own joins its letter', () => {
  expect(name.parse('Zoe\u0308')).toBe('Zoë');
});

test('a line loses its outer spaces and its runs of white space', () => {
  expect(name.parse('  Al \n\u00A0 B ')).toBe('Al B');
});

test('a paragraph keeps its line breaks', () => {
  expect(paragraphSchema({ max: 20 }).parse('one\n\ntwo\n')).toBe('one\n\ntwo');
});

test('a run of empty lines in a paragraph becomes one', () => {
  expect(paragraphSchema({ max: 20 }).parse('one\n\n \n\n\ntwo')).toBe('one\n\ntwo');
});

test('a line break pasted from Windows counts as one character', () => {
  expect(paragraphSchema({ max: 3 }).parse('a\r\nb')).toBe('a\nb');
});

test.each(['   ', '\u200B\u200B', '\u3164\u3164'])(
  'text that shows nothing is empty: %j',
  (text) => {
    expect(paragraphSchema({ max: 20 }).parse(text)).toBe('');
  },
);

test.each(['a\0b', 'a\uD83Cb'])('text that the database cannot store is refused: %j', (text) => {
  expect(name.safeParse(text).error.issues[0].message).toMatch(/can’t be saved/);
});

test.each(['19/', '١٩', '۱۹', '１９'])('the digits of %j are 19', (typed) => {
  expect(digitsOf(typed)).toBe('19');
});
