import { expect, test } from 'vitest';
import { contactAddress } from './contact';

test('without a support address, members are given the sender’s', () => {
  expect(contactAddress({ MAIL_FROM: 'Hereabouts <hello@example.com>' })).toBe('hello@example.com');
});
