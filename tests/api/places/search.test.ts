import { api, toNear } from '@hereabouts/contract';
import { CHICAGO } from '@hereabouts/dev/protocol';
import { describe, expect, test } from 'vitest';
import { setUpWorld } from '../world';

const world = setUpWorld();

const BOSTON = { latitude: 42.36, longitude: -71.06 };
const MID_PACIFIC = { latitude: -10, longitude: -150 };

async function searchPlaces(q, near = CHICAGO.centre) {
  const member = await world.member();
  const { places } = await member.call(api.searchPlaces, { query: { q, near: toNear(near) } });
  return places;
}

async function searchCities(query) {
  const newcomer = await world.member({ onboarded: false });
  return (await newcomer.call(api.searchCities, { query })).cities;
}

describe('searching places', () => {
  test.each([
    ['  cHiCaGo ', 'Chicago', 'Illinois'],
    ['chicago 🎉', 'Chicago', 'Illinois'],
    ['München', 'Munich', 'Bavaria'],
    ['Mu\u0308nchen', 'Munich', 'Bavaria'],
    ['Muenchen, Deutschland', 'Munich', 'Bavaria'],
    ['Lisboa', 'Lisbon', 'Lisbon'],
    ['東京', 'Tokyo', 'Tokyo'],
    ['Москва', 'Moscow', 'Moscow'],
    ['zurich', 'Zürich', 'Zurich'],
    ['São Paulo, Brazil', 'São Paulo', 'São Paulo'],
    ['sao paulo braz', 'São Paulo', 'São Paulo'],
    ['Paris', 'Paris', 'Île-de-France'],
    ['Paris, TX, USA', 'Paris', 'Texas'],
    ['st louis', 'St. Louis', 'Missouri'],
    ['san fr', 'San Francisco', 'California'],
    ['wicker', 'Wicker Park', 'Chicago'],
    ['The Field Museum', 'Field Museum', 'Chicago'],
    ['aquarium', 'Shedd Aquarium', 'Chicago'],
    ['Millennium Park, Chicago', 'Millennium Park', 'Chicago'],
  ])('"%s" finds %s in %s first', async (text, name, region) => {
    const [first] = await searchPlaces(text);

    expect(first).toMatchObject({ name, region });
  });

  test.each([
    ['Illinois', CHICAGO.centre],
    ['Massachusetts', BOSTON],
  ])('of the Springfields, the one in %s comes first for those near it', async (region, near) => {
    const [first] = await searchPlaces('Springfield', near);

    expect(first).toMatchObject({ region, country: 'United States' });
  });

  test.each(['zzyzzx', 'Berlin, Brazil', '.*', '|', '%', ' '])(
    '"%s" finds nothing',
    async (text) => {
      expect(await searchPlaces(text)).toEqual([]);
    },
  );

  test('one letter gives eight matches at most', async () => {
    expect(await searchPlaces('s')).toHaveLength(8);
  });
});

describe('choosing a city', () => {
  test.each([
    ['the Loop', 'Chicago', CHICAGO.centre],
    [
      'Rogers Park, nearer to Evanston’s centre,',
      'Chicago',
      { latitude: 42.01, longitude: -87.67 },
    ],
    ['downtown Evanston', 'Evanston', { latitude: 42.045, longitude: -87.685 }],
    ['the mid Pacific', 'Papeete', MID_PACIFIC],
  ])('the city of %s is %s', async (_, name, point) => {
    const [first] = await searchCities({ near: toNear(point) });

    expect(first.name).toBe(name);
  });

  test('a neighbourhood is not offered as a city', async () => {
    expect(await searchCities({ q: 'Wicker Park' })).toEqual([]);
  });

  test('a point that is not two numbers is refused', async () => {
    await expect(searchCities({ near: 'here' })).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('the spot under a pin', () => {
  test.each([
    ['Navy Pier', { latitude: 41.8917, longitude: -87.605 }],
    ['Wicker Park', { latitude: 41.906, longitude: -87.679 }],
    ['Evanston', { latitude: 42.045, longitude: -87.685 }],
    [null, MID_PACIFIC],
  ])('is given the most exact name that fits: %s', async (name, point) => {
    const member = await world.member();

    const spot = await member.call(api.describeSpot, { body: point });

    expect(spot.name).toBe(name);
  });

  test('has its zone and local time', async () => {
    const member = await world.member();

    const spot = await member.call(api.describeSpot, {
      body: { latitude: 19.07, longitude: 72.88 },
    });

    expect(spot).toMatchObject({
      timeZone: 'Asia/Kolkata',
      localTime: expect.stringMatching(/\+05:30$/),
    });
  });
});
