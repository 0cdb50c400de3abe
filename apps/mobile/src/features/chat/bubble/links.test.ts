import { expect, test } from 'vitest';
import { splitAtLinks } from './links';

test('a link leaves the sentence’s punctuation outside', () => {
  expect(splitAtLinks('Menu (https://example.com/tacos).')).toEqual([
    { text: 'Menu (' },
    { text: 'https://example.com/tacos', url: 'https://example.com/tacos' },
    { text: ').' },
  ]);
});

test.each([
  ['example.com/menu', 'http://example.com/menu'],
  ['maya@example.com', 'mailto:maya@example.com'],
  ['Https://example.com/Menu', 'https://example.com/Menu'],
])('%s opens as %s', (text, url) => {
  expect(splitAtLinks(text)).toEqual([{ text, url }]);
});

test.each(['javascript:alert(1)', 'tel:5550100', 'hereabouts://plans', 'At 6.40, or so'])(
  '"%s" stays text',
  (text) => {
    expect(splitAtLinks(text)).toEqual([{ text }]);
  },
);
