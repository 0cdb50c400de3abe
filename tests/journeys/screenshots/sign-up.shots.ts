import { expect } from '@playwright/test';
import { fill, tap, test } from '../fixtures';
import { shoot } from './shoot';

test('welcome and email sign-in', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('heading', { name: 'Hereabouts' })).toBeVisible();
  await shoot(page, 'welcome');

  await tap(page, 'Continue with email');
  await fill(page, 'Email', 'robin@example');
  await tap(page, 'Send code');
  await shoot(page, 'email-problem');

  await fill(page, 'Email', 'robin@example.com');
  await tap(page, 'Send code');
  await fill(page, 'Code', '4815');
  await shoot(page, 'email-code');
  await tap(page, 'Sign in');
  await shoot(page, 'email-code-problem');
});

test('the ways out of onboarding', async ({ world, openApp }) => {
  const page = await openApp(await world.member({ onboarded: false }));
  await tap(page, 'Close');
  await shoot(page, 'onboarding-menu');
});

test('onboarding', async ({ world, openApp }) => {
  const page = await openApp(await world.member({ onboarded: false }));
  await fill(page, 'Name', 'Robin');
  await fill(page, 'Birth month', '05');
  await fill(page, 'Day', '17');
  await fill(page, 'Year', '2020');
  await tap(page, 'Next');
  await expect(page.getByText('You must be 18 or older')).toBeVisible();
  await shoot(page, 'onboarding-about');

  await fill(page, 'Year', '1995');
  await expect(page.getByText('You must be 18 or older')).toBeHidden();
  await tap(page, 'Next');
  await tap(page, 'Food & Drink', 'checkbox');
  await tap(page, 'Nightlife', 'checkbox');
  await shoot(page, 'onboarding-interests');

  await tap(page, 'Next');
  await shoot(page, 'onboarding-photo');
  await tap(page, 'Add a photo');
  await shoot(page, 'photo-source');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose from library');
  await (
    await chooser
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await world.jpeg() });
  await expect(page.getByText('Change photo')).toBeVisible();

  await tap(page, 'Next');
  await shoot(page, 'onboarding-location');
  await tap(page, /^Search for your city/);
  await fill(page, 'Search cities', 'san');
  await shoot(page, 'city-search');
});
