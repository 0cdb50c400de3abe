import { STORAGE_KEYS } from '@hereabouts/dev/protocol';
import { test as base, expect } from '@playwright/test';
import { startHostedServer } from '../support/server/hosted-server';
import { World } from '../support/world';

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startHostedServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async world({ server }, provide) {
    const world = new World();
    world.attach(server.url);
    world.memberDefaults = { hasFace: true };
    await provide(world);
    await world.reset();
  },

  /**
   * Opens the app on a phone of its own, as `member` or else as a guest. `link` is one of
   * `appPaths`, `location` and `camera` set those stand-ins' pretences, and `beforeStart` is given
   * the page before the app makes its first call.
   */
  async openApp({ browser, world }, provide) {
    const contexts = [];
    const crashes = [];

    await provide(async (member, { link, location, camera, beforeStart } = {}) => {
      const journey = { serverUrl: world.url, location, camera };
      const localStorage = [
        { name: STORAGE_KEYS.journey, value: JSON.stringify(journey) },
        { name: STORAGE_KEYS.token, value: member?.token ?? '' },
      ];
      const origin = test.info().project.use.baseURL;
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await beforeStart?.(page);
      await page.goto(link ? `/?link=${link}` : '/');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

/** Of several controls with one name, this takes the topmost, as in a sheet. */
export function tap(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function fill(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
