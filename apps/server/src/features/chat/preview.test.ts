import { expect, test } from 'vitest';
import { previewOf } from './preview';

test('120 characters are quoted whole, also when each is an emoji', () => {
  expect(previewOf('🌮'.repeat(120))).toBe('🌮'.repeat(120));
});

test('line breaks become spaces', () => {
  expect(previewOf('Bring:\n\ncards\r\ndice')).toBe('Bring: cards dice');
});

test.each([
  ['a family', '👨‍👩‍👧‍👦'],
  ['a flag', '🇧🇷'],
  ['a skin tone', '👍🏽'],
  ['a syllable', 'कि'],
])('the cut never falls inside %s', (_, grapheme) => {
  expect(previewOf(`${'a'.repeat(118)}${grapheme} and more`)).toBe(`${'a'.repeat(118)}…`);
});
