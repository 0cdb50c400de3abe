import { api } from '@hereabouts/contract';
import { expect, test } from 'vitest';
import { setUpWorld } from '../world';

// As the release entry point starts it.
const world = setUpWorld({ outside: { receiptVerifier: null } });

test('a server with no store refuses every receipt', async () => {
  const sam = await world.member();
  const body = await world.guest.control('/dev/store/purchase', { planId: 'monthly' });

  await expect(sam.call(api.redeemReceipt, { body })).rejects.toMatchObject({
    code: 'not_on_sale',
  });
  expect(await sam.call(api.getMe)).toMatchObject({ isPremium: false });
});
