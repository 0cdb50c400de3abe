import { appPaths } from '@hereabouts/contract';
import { expect } from '@playwright/test';
import { fill, tap, test } from './fixtures';

test('a request and its approval lead to the address and the chat', async ({ world, openApp }) => {
  const noor = await world.member({ displayName: 'Noor' });
  const sam = await world.member({ displayName: 'Sam' });
  const event = await noor.createEvent({ visibility: 'private', placeName: '1140 W Erie Street' });
  const host = await openApp(noor, { link: appPaths.event(event.id) });
  const guest = await openApp(sam);

  await tap(guest, /^Private event, /);
  await tap(guest, 'Request to join');
  await tap(guest, 'Add a note for the host');
  await fill(guest, 'Note', 'I can bring a few records.');
  await tap(guest, 'Send note');
  await expect(guest.getByText('Waiting for Noor')).toBeVisible();
  await expect(guest.getByText('1140 W Erie Street')).toHaveCount(0);

  await tap(host, 'Requests · 1');
  await expect(host.getByText('I can bring a few records.')).toBeVisible();
  await tap(host, 'Approve Sam');

  await expect(guest.getByText('1140 W Erie Street').last()).toBeVisible();
  await tap(guest, 'Open chat');
  await fill(guest, 'Message', 'Which bell do I ring?');
  await tap(guest, 'Send');

  await tap(host, 'Back');
  await tap(host, 'Open chat');
  await expect(host.getByText('Which bell do I ring?').last()).toBeVisible();
});
