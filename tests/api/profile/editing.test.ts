import { api, CATEGORIES } from '@hereabouts/contract';
import { beforeEach, expect, test } from 'vitest';
import { setUserColumns } from '../../support/people';
import { setUpWorld } from '../world';

const world = setUpWorld();
let sam;

beforeEach(async () => {
  sam = await world.member({ displayName: 'Sam', gender: 'man', bio: 'New in town' });
});

const uploadPhotos = (count) =>
  Promise.all(Array.from({ length: count }, () => sam.upload('profile')));

async function verifyWithTwoPhotos() {
  const { photoUrls } = await sam.updateMe({ photoUrls: await uploadPhotos(2) });
  await setUserColumns(world, sam, { verification: 'verified' });
  return photoUrls;
}

test('a change leaves the other fields as they were', async () => {
  const before = await sam.call(api.getMe);

  expect(await sam.updateMe({ hideDistance: true })).toEqual({ ...before, hideDistance: true });
});

test('the bio and the gender can be cleared', async () => {
  expect(await sam.updateMe({ bio: ' \n ', gender: null })).toMatchObject({
    bio: '',
    gender: null,
  });
});

test('the city can be changed to one from the search', async () => {
  const { cities } = await sam.call(api.searchCities, { query: { q: 'Lisbon' } });

  expect(await sam.updateMe({ cityId: cities[0].id })).toMatchObject({ city: { name: 'Lisbon' } });
});

test.each([
  ['bio', 'a'.repeat(301), 'Use 300 characters or fewer'],
  ['interests', CATEGORIES.slice(0, 9), 'Choose up to 8 interests'],
])('too much in %s is refused', async (field, value, problem) => {
  await expect(sam.updateMe({ [field]: value })).rejects.toMatchObject({
    fields: { [field]: problem },
  });
});

test('a seventh photo is refused', async () => {
  await expect(sam.updateMe({ photoUrls: await uploadPhotos(7) })).rejects.toMatchObject({
    fields: { photoUrls: 'Add up to 6 photos' },
  });
});

test('fields that are not the member’s to set are ignored', async () => {
  const before = await sam.call(api.getMe);

  const after = await sam.updateMe({
    isPremium: true,
    premiumUntil: '2099-01-01T00:00:00Z',
    boostedUntil: '2099-01-01T00:00:00Z',
    verification: 'verified',
    role: 'moderator',
    birthDate: '2001-01-01',
  });

  expect(after).toEqual(before);
});

test('a removed photo is no longer served', async () => {
  const { photoUrls } = await sam.updateMe({ photoUrls: await uploadPhotos(1) });

  await sam.updateMe({ photoUrls: [] });

  expect(await sam.canLoad(photoUrls[0])).toBe(false);
});

test('another main photo resets verification', async () => {
  const [main, second] = await verifyWithTwoPhotos();

  expect(await sam.updateMe({ photoUrls: [second, main] })).toMatchObject({ verification: 'none' });
});

test('a change to the other photos keeps verification', async () => {
  const [main] = await verifyWithTwoPhotos();

  expect(await sam.updateMe({ photoUrls: [main] })).toMatchObject({ verification: 'verified' });
});

test('a position is stored only as the centre of its 500 m cell', async () => {
  await sam.call(api.updateLocation, { body: { latitude: 41.90123, longitude: -87.62987 } });

  const stored = await world.server.ctx.db.selectFrom('presence').select('position').execute();

  expect(stored).toEqual([{ position: { latitude: 41.9025, longitude: -87.6275 } }]);
});
