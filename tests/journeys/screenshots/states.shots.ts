import { api, appPaths } from '@hereabouts/contract';
import { expect } from '@playwright/test';
import { tap, test } from '../fixtures';
import { shoot } from './shoot';

/** Every screen that waits for the server: the call that it waits for, and the way to it. */
const SCREENS = [
  { name: 'map', awaits: api.getMapEvents, tab: 'Map' },
  { name: 'plans', awaits: api.getPlans, tab: 'Plans' },
  { name: 'chats', awaits: api.getConversations, tab: 'Chats' },
  { name: 'people', awaits: api.getPeople, tab: 'People' },
  { name: 'event', awaits: api.getEvent, link: (event) => appPaths.event(event.id) },
  { name: 'requests', awaits: api.getJoinRequests, link: (event) => appPaths.requests(event.id) },
  {
    name: 'guests',
    awaits: api.getParticipants,
    link: (event) => appPaths.event(event.id),
    rows: [/^1 going/],
  },
  { name: 'chat', awaits: api.getMessages, link: (event) => appPaths.chat(event.conversationId) },
  { name: 'member', awaits: api.getMember, link: (event) => appPaths.member(event.host.id) },
  { name: 'friends', awaits: api.getFriends, link: () => appPaths.friends },
  { name: 'verification', awaits: api.getPose, link: () => appPaths.verification },
  { name: 'visitors', awaits: api.getVisitors, tab: 'Profile', rows: [/^Profile visitors/] },
  { name: 'blocked', awaits: api.getBlocked, tab: 'Profile', rows: [/^Settings/, /^Blocked/] },
  { name: 'moderation', awaits: api.getCases, tab: 'Profile', rows: [/^Moderation/] },
];

function addressOf({ path }, serverUrl) {
  return new RegExp(`^${serverUrl}${path.replace(':id', '[^/]+')}(\\?|$)`);
}

for (const { name, awaits, link, tab, rows = [] } of SCREENS) {
  test(`${name} while loading, failed and offline`, async ({ world, openApp }) => {
    const sam = await world.member({ displayName: 'Sam', role: 'moderator', premium: true });
    const event = await sam.createEvent({ visibility: 'private' });
    const address = addressOf(awaits, world.url);
    const heldCalls = [];
    const page = await openApp(sam, {
      link: link?.(event),
      beforeStart: (page) => page.route(address, (call) => heldCalls.push(call)),
    });
    if (tab) await tap(page, tab, 'tab');
    for (const row of rows) await tap(page, row);
    await expect.poll(() => heldCalls.length).toBeGreaterThan(0);
    await shoot(page, `state-${name}-loading`);

    await page.route(address, (call) => call.abort());
    await Promise.all(heldCalls.map((call) => call.abort()));
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await shoot(page, `state-${name}-error`);

    await page.context().setOffline(true);
    await shoot(page, `state-${name}-offline`);
  });
}
