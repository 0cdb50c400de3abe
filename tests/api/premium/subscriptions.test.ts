import { api } from '@hereabouts/contract';
import { recheckAllSubscriptions } from '@hereabouts/server/src/features/premium/subscriptions';
import { beforeEach, expect, test } from 'vitest';
import { getVisitors, openProfile } from '../../support/people';
import { DAY } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let sam;

beforeEach(async () => {
  sam = await world.member();
});

const buy = (planId, renewed) => world.guest.control('/dev/store/purchase', { planId, ...renewed });
const endInStore = (purchase) => world.guest.control('/dev/store/expire', purchase);
const redeem = (member, body) => member.call(api.redeemReceipt, { body });
const isPremium = async (member) => (await member.call(api.getMe)).isPremium;

async function subscribe(member) {
  const purchase = await buy('monthly');
  await redeem(member, purchase);
  return purchase;
}

async function runNightlyCheck() {
  await recheckAllSubscriptions.run(world.server.ctx);
  await world.finishJobs();
}

test('a receipt that the store confirms makes the member premium', async () => {
  expect(await redeem(sam, await buy('monthly'))).toMatchObject({ isPremium: true });
});

test('the member’s phones hear of a change once, however often the receipt is sent', async () => {
  const socket = await sam.connect();

  await redeem(sam, await subscribe(sam));

  expect(await socket.received('me:update')).toHaveLength(1);
});

test('a receipt that the store does not know is refused', async () => {
  await expect(redeem(sam, { receipt: 'made-up' })).rejects.toMatchObject({
    code: 'receipt_unknown',
  });
});

test('one receipt serves one account, even when two send it at once', async () => {
  const maya = await world.member();
  const purchase = await buy('monthly');

  const outcomes = await Promise.allSettled([redeem(sam, purchase), redeem(maya, purchase)]);

  expect(outcomes.filter(({ reason }) => reason?.code === 'receipt_in_use')).toHaveLength(1);
  expect(await isPremium(sam)).toBe(!(await isPremium(maya)));
});

test('a deleted account’s receipt can serve a new one', async () => {
  const purchase = await subscribe(sam);
  await sam.call(api.deleteMe);

  expect(await redeem(await world.member(), purchase)).toMatchObject({ isPremium: true });
});

test('premium features stop by the clock, with no word from the app', async () => {
  await subscribe(sam);
  await world.advanceClock(32 * DAY);
  await openProfile(await world.member(), sam);

  expect(await getVisitors(sam)).toMatchObject({ visitors: [], weekCount: 1 });
});

test('a receipt that has expired in the store ends Premium', async () => {
  const purchase = await subscribe(sam);
  await endInStore(purchase);

  expect(await redeem(sam, purchase)).toMatchObject({ isPremium: false });
});

test('an old expired receipt does not end a newer subscription', async () => {
  const old = await endInStore(await subscribe(sam));
  await redeem(sam, await buy('yearly'));

  expect(await redeem(sam, old)).toMatchObject({ isPremium: true });
});

test('the nightly check finds a refund that the app never reported', async () => {
  await endInStore(await subscribe(sam));

  await runNightlyCheck();

  expect(await isPremium(sam)).toBe(false);
});

test('the nightly check finds a renewal that the app never reported', async () => {
  const purchase = await subscribe(sam);
  await world.advanceClock(32 * DAY);
  await buy('monthly', purchase);

  await runNightlyCheck();

  expect(await isPremium(sam)).toBe(true);
});
