import { expect, test } from 'vitest';
import { describeSaving } from './plan-words';

const monthly = { id: 'monthly', period: 'month', price: 9.99, currency: 'USD' } as const;
const yearly = { id: 'yearly', period: 'year', price: 59.99, currency: 'USD' } as const;

test('a saving just under a half is not rounded up', () => {
  expect(describeSaving(yearly, [monthly, yearly])).toBe('Save 49%');
});

test('a yearly plan that saves nothing claims nothing', () => {
  expect(describeSaving({ ...yearly, price: 120 }, [monthly])).toBeNull();
});

test('a yearly plan with no monthly one beside it claims nothing', () => {
  expect(describeSaving(yearly, [yearly])).toBeNull();
});
