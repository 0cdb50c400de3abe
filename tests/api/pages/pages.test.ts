import { randomUUID } from 'node:crypto';
import { api, appPaths, pagePaths } from '@hereabouts/contract';
import { expect, test } from 'vitest';
import { setUpWorld } from '../world';

const world = setUpWorld();

test.each([
  [pagePaths.terms, 'Terms'],
  [pagePaths.privacy, 'Privacy Policy'],
  [pagePaths.support, 'Support'],
])('anyone can read %s', async (path, title) => {
  const { headers, data } = await world.guest.http.get(path);

  expect(headers['content-type']).toBe('text/html; charset=utf-8');
  expect(data).toContain(`<h1>${title}</h1>`);
});

test('Support gives the contact address', async () => {
  expect(await world.guest.call(api.supportPage)).toContain(
    'href="mailto:support@hereabouts.test"',
  );
});

test('a shared link offers to open its event in the app', async () => {
  const id = randomUUID();

  const { data } = await world.guest.http.get(appPaths.event(id));

  expect(data).toContain(`href="hereabouts://e/${id}">Open in Hereabouts</a>`);
});

test('a link to Plans is a page, and not the API’s list', async () => {
  const { data } = await world.guest.http.get(appPaths.plans);

  expect(data).toContain('href="hereabouts://my/plans"');
});

test('the page of a real event reads the same as that of a made-up one', async () => {
  const event = await (await world.member()).createEvent();
  const pageWithoutId = async (id) =>
    (await world.guest.call(api.eventLinkPage, { params: { id } })).replace(id, '');

  expect(await pageWithoutId(event.id)).toBe(await pageWithoutId(randomUUID()));
});

test('a link whose id is markup is refused', async () => {
  await expect(
    world.guest.call(api.eventLinkPage, { params: { id: '"><b>' } }),
  ).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
