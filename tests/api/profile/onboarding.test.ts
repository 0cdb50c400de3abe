import { api } from '@hereabouts/contract';
import { CHICAGO } from '@hereabouts/dev/protocol';
import { beforeEach, expect, test } from 'vitest';
import { birthDateAged } from '../../support/people';
import { setUpWorld } from '../world';

const world = setUpWorld();
let newcomer;

beforeEach(async () => {
  newcomer = await world.member({ onboarded: false });
});

function createProfile(fields) {
  const valid = { displayName: 'Sam', birthDate: '1995-05-17', interests: [], photoUrls: [] };
  return newcomer.call(api.createProfile, {
    body: { ...valid, cityId: CHICAGO.cityId, ...fields },
  });
}

test('a new profile starts free, unverified and visible', async () => {
  expect(await createProfile()).toMatchObject({
    birthDate: '1995-05-17',
    city: { name: 'Chicago' },
    isPremium: false,
    verification: 'none',
    hideDistance: false,
    sleepMode: false,
  });
});

test('someone who is 18 is let in', async () => {
  expect(await createProfile({ birthDate: birthDateAged(18) })).toMatchObject({ age: 18 });
});

test('someone who is 17 is refused, and nothing of their profile is kept', async () => {
  await expect(createProfile({ birthDate: birthDateAged(17) })).rejects.toMatchObject({
    fields: { birthDate: 'You must be 18 or older' },
  });
  await expect(newcomer.call(api.getMe)).rejects.toMatchObject({ code: 'profile_required' });
});

test.each([
  ['  Zoe\u0308   Ann ', 'Zoë Ann'],
  ['李明', '李明'],
  ['🎉'.repeat(30), '🎉'.repeat(30)],
])('the name %j is stored as %j', async (typed, stored) => {
  expect(await createProfile({ displayName: typed })).toMatchObject({ displayName: stored });
});

test.each([
  ['displayName', 'S'],
  ['displayName', 'S'.repeat(31)],
  ['displayName', '    '],
  ['birthDate', '1995-02-30'],
  ['birthDate', '0000-01-01'],
  ['gender', 'unknown'],
  ['interests', ['knitting']],
  ['photoUrls', ['https://example.com/me.jpg']],
  ['cityId', 'atlantis'],
])('%s %j is refused beside its field', async (field, value) => {
  await expect(createProfile({ [field]: value })).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});

test('fields that are not the member’s to set are ignored', async () => {
  const me = await createProfile({ role: 'moderator', premiumUntil: '2099-01-01T00:00:00Z' });

  expect(me).toMatchObject({ role: 'member', isPremium: false });
});

test('an account gets one profile', async () => {
  await createProfile();

  await expect(createProfile()).rejects.toMatchObject({ code: 'profile_exists' });
});
