import { appPaths } from '@hereabouts/contract';
import { drawAvatar } from '@hereabouts/dev/seed/avatars';
import { expect } from '@playwright/test';
import { eventWith } from '../../support/chat';
import { report, reviewFirstSelfie, sendSelfie, suspend } from '../../support/safety';
import { fill, tap, test } from '../fixtures';
import { shoot } from './shoot';

const LONGEST_NAME = 'Maximiliana Wolfeschlegelstein';

async function openFromProfile(page, ...rows) {
  await tap(page, /^Profile/, 'tab');
  for (const row of rows) await tap(page, new RegExp(`^${row}`));
}

test('report', async ({ world, openApp }) => {
  const host = await world.member({ displayName: LONGEST_NAME });
  const event = await host.createEvent();
  const page = await openApp(await world.member(), { link: appPaths.event(event.id) });

  await tap(page, /^More/);
  await shoot(page, 'event-menu');
  await tap(page, /^Report/);
  await shoot(page, 'report-reasons');
  await tap(page, /^Unsafe/);
  await fill(page, 'Note (optional)', 'The host asked everyone to come alone and to bring cash.');
  await shoot(page, 'report-note');
  await tap(page, 'Send report');
  await expect(page.getByText('Thanks for telling us')).toBeVisible();
  await shoot(page, 'report-sent');
});

test('verification', async ({ world, openApp }) => {
  const member = await world.member();
  const moderator = await world.member({ role: 'moderator' });
  const page = await openApp(member, { link: appPaths.verification });

  await expect(page.getByText('Copy this pose')).toBeVisible();
  await shoot(page, 'verification-pose');
  await tap(page, 'Open camera');
  await shoot(page, 'verification-camera');
  await tap(page, 'Take selfie');
  await shoot(page, 'verification-send');
  await tap(page, 'Send for review');
  await expect(page.getByText('Your selfie is in review')).toBeVisible();
  await shoot(page, 'verification-pending');

  await reviewFirstSelfie(moderator, 'rejected');
  await expect(page.getByText('Copy this pose')).toBeVisible();
  await shoot(page, 'verification-rejected');
  await sendSelfie(member);
  await reviewFirstSelfie(moderator, 'approved');
  await shoot(page, 'verification-verified');
});

test('verification without a profile photo', async ({ world, openApp }) => {
  const page = await openApp(await world.member({ hasFace: false }), {
    link: appPaths.verification,
  });
  await expect(page.getByText('Add a profile photo first')).toBeVisible();
  await shoot(page, 'verification-no-photo');
});

for (const [fault, camera] of Object.entries({
  refused: { isAllowed: false },
  failed: { works: false },
})) {
  test(`verification with a ${fault} camera`, async ({ world, openApp }) => {
    const page = await openApp(await world.member(), { link: appPaths.verification, camera });
    await tap(page, 'Open camera');
    await shoot(page, `verification-camera-${fault}`);
  });
}

test('suspended, and deleting the account', async ({ world, openApp }) => {
  const member = await world.member({ premium: true });
  const page = await openApp(member);
  await tap(page, /^Plans/, 'tab');

  await suspend(member);
  await expect(page.getByText('support@hereabouts.test')).toBeVisible();
  await shoot(page, 'suspended');
  await tap(page, 'Delete account');
  await shoot(page, 'delete-account');
  await tap(page, 'Delete my account');
  await shoot(page, 'delete-account-question');
});

test('blocked users', async ({ world, openApp }) => {
  const member = await world.member();
  const page = await openApp(member);
  await openFromProfile(page, 'Settings', 'Blocked users');
  await shoot(page, 'blocked-empty');

  for (const displayName of ['Vic', LONGEST_NAME])
    await member.block(await world.member({ displayName }));
  await shoot(page, 'blocked');
  await tap(page, `Unblock ${LONGEST_NAME}`);
  await shoot(page, 'blocked-unblock');
});

test('moderation', async ({ world, openApp }) => {
  const [maya, leo, priya, vic, max] = await Promise.all(
    ['Maya', 'Leo', 'Priya', 'Vic', LONGEST_NAME].map((displayName) =>
      world.member({ displayName }),
    ),
  );
  await suspend(await world.member({ displayName: 'Crypto King' }));
  await vic.updateMe({ bio: 'Ask me how I doubled my savings in a week.' });
  await report(maya, 'user', vic, {
    reason: 'spam',
    note: 'Keeps sending links to a trading site.',
  });
  await report(leo, 'user', vic, { reason: 'fake' });
  await report(max, 'user', vic, { reason: 'spam' });
  const { conversationId } = await eventWith(maya, max);
  await report(maya, 'message', await max.send(conversationId, 'Nobody wants you there.'));
  await sendSelfie(
    priya,
    await drawAvatar('Priya', { gesture: ['waveLongArm'], gestureProbability: 100 }),
  );

  const page = await openApp(await world.member({ role: 'moderator' }));
  await openFromProfile(page, 'Moderation');
  await expect(page.getByText('3 reports')).toBeVisible();
  await shoot(page, 'moderation-reports');
  await tap(page, 'Take action');
  await shoot(page, 'moderation-actions');
  await tap(page, /^Suspend member/);
  await tap(page, 'Suspended', 'radio');
  await shoot(page, 'moderation-suspended');
  await tap(page, 'Lift the suspension of Crypto King');
  await shoot(page, 'moderation-lift');
  await tap(page, 'Cancel');
  await tap(page, /^Selfies/, 'radio');
  await shoot(page, 'moderation-selfies');
  await tap(page, 'Approve');
  await shoot(page, 'moderation-empty');
});
