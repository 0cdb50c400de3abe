import { expect } from '@playwright/test';
import { fill, tap, test } from './fixtures';

async function signUp(page, world, name) {
  const email = `${name.toLowerCase()}@example.com`;
  await tap(page, 'Continue with email');
  await fill(page, 'Email', email);
  await tap(page, 'Send code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await fill(page, 'Code', await world.signInCodeOf(email));

  await fill(page, 'Name', name);
  await fill(page, 'Birth month', '5');
  await fill(page, 'Day', '17');
  await fill(page, 'Year', '1995');
  for (const step of [1, 2, 3]) {
    await expect(page.getByText(`Step ${step} of 4`)).toBeVisible();
    await tap(page, 'Next');
  }
  await tap(page, 'Use my location');
  await expect(page.getByText('Chicago')).toBeVisible();
  await tap(page, 'Start exploring');
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
}

async function createEvent(page, title) {
  await tap(page, 'New event');
  await fill(page, 'Title', title);
  await tap(page, 'Nightlife', 'radio');
  await tap(page, 'Next');
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
  await tap(page, 'Next');
  await fill(page, 'Place name or address', 'The roof at Wells Street');
  await tap(page, 'Next');
  await tap(page, 'Create event');
}

async function say(page, text) {
  await fill(page, 'Message', text);
  await tap(page, 'Send');
}

test('two people sign up, one hosts, the other joins from the map, and they chat', async ({
  world,
  openApp,
}) => {
  const [host, guest] = [await openApp(), await openApp()];
  await signUp(host, world, 'Noor');
  await signUp(guest, world, 'Leo');

  await createEvent(host, 'Rooftop records');
  await tap(guest, 'Rooftop records, Nightlife');
  await tap(guest, 'Join');
  await tap(guest, 'Open chat');
  await tap(host, 'Open chat');
  await say(guest, 'What can I bring?');
  await say(host, 'Just a record');

  await expect(host.getByText('What can I bring?')).toBeVisible();
  await expect(guest.getByText('Just a record')).toBeVisible();
});
