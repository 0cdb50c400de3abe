import { expect } from '@playwright/test';
import { openProfile } from '../../support/people';
import { sendSelfie } from '../../support/safety';
import { fill, tap, test } from '../fixtures';
import { shoot } from './shoot';

const SAM = {
  displayName: 'Sam',
  email: 'sam@example.com',
  bio: 'New in Chicago. Always up for a walk.',
  interests: ['food_drink', 'nightlife'],
};

test('my profile and its settings', async ({ world, openApp }) => {
  const page = await openApp(await world.member(SAM));
  await tap(page, /^Profile/, 'tab');
  await expect(page.getByText('None this week')).toBeVisible();
  await shoot(page, 'profile');

  await tap(page, /^Profile visitors/);
  await shoot(page, 'visitors-empty');
  await tap(page, 'Back');
  await tap(page, /^Boost/);
  await shoot(page, 'boost-locked');
  await tap(page, 'Back');

  await tap(page, /^Privacy/);
  await tap(page, 'Sleep mode', 'switch');
  await shoot(page, 'privacy');
  await tap(page, 'Back');

  await tap(page, /^Settings/);
  await shoot(page, 'settings');
  await tap(page, /^Sign out/);
  await shoot(page, 'sign-out');
  await tap(page, 'Cancel');
  await tap(page, 'Credits');
  await shoot(page, 'credits');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Edit profile');
  await shoot(page, 'edit-profile');
  await tap(page, 'Other', 'checkbox');
  await shoot(page, 'edit-profile-interests');
  await fill(page, 'Name', 'Maximiliana Wolfeschlegelstein');
  await fill(page, 'About you', 'Walks, dumplings and records. '.repeat(10));
  await tap(page, 'Save');
  await expect(page.getByText('Profile saved')).toBeVisible();
  await shoot(page, 'profile-longest');
});

test('changing the main photo', async ({ world, openApp }) => {
  const sam = await world.member({ ...SAM, hasFace: false });
  await sam.updateMe({ photoUrls: [await sam.upload('profile'), await sam.upload('profile')] });
  await sendSelfie(sam);
  const page = await openApp(sam);
  await tap(page, /^Profile/, 'tab');
  await tap(page, 'Edit profile');
  await tap(page, 'Photo 2');
  await shoot(page, 'edit-profile-photo');
  await tap(page, 'Make main photo');
  await tap(page, 'Save');
  await shoot(page, 'edit-profile-main-photo');
});

test('visitors, the paywall and Boost', async ({ world, openApp }) => {
  const sam = await world.member(SAM);
  for (const displayName of ['Priya', 'Jonas', 'Amara']) {
    await openProfile(await world.member({ displayName }), sam);
  }
  const page = await openApp(sam);
  await tap(page, /^Profile/, 'tab');
  await tap(page, /^Profile visitors/);
  await shoot(page, 'visitors-locked');

  await tap(page, 'See who with Premium');
  await shoot(page, 'paywall');
  await tap(page, 'Subscribe');
  await expect(page.getByText('Amara')).toBeVisible();
  await shoot(page, 'visitors');
  await tap(page, 'Back');

  await tap(page, /^Boost/);
  await shoot(page, 'boost');
  await tap(page, 'Start boost');
  await shoot(page, 'boost-running');
  await tap(page, 'Back');

  await tap(page, /^Premium/);
  await shoot(page, 'paywall-subscribed');
});
