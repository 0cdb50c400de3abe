import { api } from '@hereabouts/contract';
import { beforeEach, expect, test } from 'vitest';
import { liftSuspension, suspend } from '../../support/safety';
import { DAY } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let offender, moderator;

beforeEach(async () => {
  offender = await world.member();
  moderator = await suspend(offender);
});

async function signInByEmail({ email }) {
  await world.guest.call(api.startEmailSignIn, { body: { email } });
  const code = await world.signInCodeOf(email);
  return world.guest.call(api.verifyEmailSignIn, { body: { email, code } });
}

test('deleting a suspended account does not free its address', async () => {
  await offender.call(api.deleteMe);

  await expect(signInByEmail(offender)).rejects.toMatchObject({ code: 'sign_in_barred' });
});

test('the address is barred through Google too', async () => {
  await offender.call(api.deleteMe);

  const signIn = world.guest.call(api.signInWithGoogle, {
    body: { identityToken: offender.email },
  });

  await expect(signIn).rejects.toMatchObject({ code: 'sign_in_barred' });
});

test('after a year the address can start afresh', async () => {
  await offender.call(api.deleteMe);

  await world.advanceClock(367 * DAY);

  expect(await signInByEmail(offender)).toMatchObject({ user: null });
});

test('a suspension that was lifted bars nothing', async () => {
  await liftSuspension(moderator, offender);

  await offender.call(api.deleteMe);

  expect(await signInByEmail(offender)).toMatchObject({ user: null });
});
