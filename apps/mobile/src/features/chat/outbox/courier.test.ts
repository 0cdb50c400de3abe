import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createCourier } from './courier';

const TO_TACOS = { conversationId: 'tacos' };
const TO_RIDE = { conversationId: 'ride' };

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

function forever() {
  return new Promise(() => undefined);
}

function startCourier(items, { save = async () => undefined, advance }) {
  const courier = createCourier({ waiting: () => items, save, advance });
  courier.wake();
  return courier;
}

test('nothing goes out before it is saved', async () => {
  const advance = vi.fn(forever);

  startCourier([TO_TACOS], { save: forever, advance });
  await vi.runAllTimersAsync();

  expect(advance).not.toHaveBeenCalled();
});

test('a slow message holds up its own chat and no other', async () => {
  const advance = vi.fn(forever);

  startCourier([TO_TACOS, { ...TO_TACOS }, TO_RIDE], { advance }).wake();
  await vi.runAllTimersAsync();

  expect(advance.mock.calls).toEqual([[TO_TACOS], [TO_RIDE]]);
});

test('the pause after a failure doubles, up to 30 seconds', async () => {
  const triedAtSeconds = [];

  startCourier([TO_TACOS], {
    async advance() {
      triedAtSeconds.push(Date.now() / 1000);
      throw new Error('No answer');
    },
  });
  await vi.advanceTimersByTimeAsync(100_000);

  expect(triedAtSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('a courier that is stopped while it saves sends nothing', async () => {
  const advance = vi.fn(forever);

  startCourier([TO_TACOS], { advance }).stop();
  await vi.runAllTimersAsync();

  expect(advance).not.toHaveBeenCalled();
});
