import { api } from '@hereabouts/contract';
import { beforeEach, expect, test } from 'vitest';
import { eventWith } from '../../support/chat';
import { openProfile } from '../../support/people';
import { review, reviewFirstSelfie, selfiesFor, sendSelfie } from '../../support/safety';
import { setUpWorld } from '../world';
import { photoFilesIn } from './views';

const world = setUpWorld();
let member, moderator;

beforeEach(async () => {
  member = await world.member();
  moderator = await world.member({ role: 'moderator' });
  await changeMainPhoto(member);
});

async function changeMainPhoto(owner) {
  await owner.updateMe({ photoUrls: [await owner.upload('profile')] });
}

async function poseOf(poser) {
  return (await poser.call(api.getPose)).poseCode;
}

async function verificationOf(owner) {
  return (await owner.call(api.getMe)).verification;
}

test('asking again does not change the pose', async () => {
  const poses = await Promise.all(Array.from({ length: 10 }, () => poseOf(member)));

  expect(new Set(poses).size).toBe(1);
});

test('a sent selfie waits beside its pose and the profile’s photos', async () => {
  const poseCode = await poseOf(member);

  const selfieUrl = await sendSelfie(member);

  const { verification, photoUrls } = await member.call(api.getMe);
  expect(verification).toBe('pending');
  expect(await selfiesFor(moderator)).toMatchObject([{ selfieUrl, poseCode, photoUrls }]);
});

test('a selfie needs a profile photo to be compared with', async () => {
  await expect(sendSelfie(await world.member())).rejects.toMatchObject({
    code: 'profile_photo_required',
  });
});

test('two selfies at once make one request', async () => {
  await Promise.all([sendSelfie(member), sendSelfie(member)]);

  expect(await selfiesFor(moderator)).toHaveLength(1);
});

test('only moderators can load a selfie', async () => {
  const selfieUrl = await sendSelfie(member);

  expect([await moderator.canLoad(selfieUrl), await member.canLoad(selfieUrl)]).toEqual([
    true,
    false,
  ]);
});

test('the badge shows on the profile, in People, on events and on messages', async () => {
  await sendSelfie(member);

  await reviewFirstSelfie(moderator, 'approved');

  const event = await eventWith(member);
  const appearances = [
    await openProfile(moderator, member),
    (await moderator.call(api.getPeople)).people[0],
    event.host,
    (await member.send(event.conversationId, 'Hello')).sender,
  ];
  expect(appearances.map(({ verified }) => verified)).toEqual([true, true, true, true]);
});

test.each(['approved', 'rejected'])('the member is told when a selfie is %s', async (verdict) => {
  await sendSelfie(member);
  const socket = await member.connect();

  await reviewFirstSelfie(moderator, verdict);

  expect(await socket.received('notice')).toMatchObject([{ kind: `verification_${verdict}` }]);
});

test.each(['approved', 'rejected'])('a selfie’s files go once it is %s', async (verdict) => {
  const before = await photoFilesIn(world);
  await sendSelfie(member);

  await reviewFirstSelfie(moderator, verdict);

  expect(await photoFilesIn(world)).toEqual(before);
});

test('a rejected member tries again in another pose', async () => {
  const firstPose = await poseOf(member);
  await sendSelfie(member);
  await reviewFirstSelfie(moderator, 'rejected');

  await sendSelfie(member);

  const [second] = await selfiesFor(moderator);
  expect(second.poseCode).not.toBe(firstPose);
});

test('a review records its moderator', async () => {
  await sendSelfie(member);

  await reviewFirstSelfie(moderator, 'approved');

  const requests = await world.server.ctx.db
    .selectFrom('verificationRequests')
    .selectAll()
    .execute();
  expect(requests).toMatchObject([{ state: 'approved', reviewedBy: moderator.id }]);
});

test('a new main photo takes the badge away', async () => {
  await sendSelfie(member);
  await reviewFirstSelfie(moderator, 'approved');

  await changeMainPhoto(member);

  expect(await verificationOf(member)).toBe('none');
});

test('a main photo that is swapped during the review gets no badge', async () => {
  await sendSelfie(member);
  const [asSeen] = await selfiesFor(moderator);

  await Promise.allSettled([changeMainPhoto(member), review(moderator, asSeen, 'approved')]);

  expect(await verificationOf(member)).toBe('none');
});

test('a selfie cannot be reviewed twice', async () => {
  await sendSelfie(member);
  const [request] = await selfiesFor(moderator);
  await review(moderator, request, 'rejected');

  await expect(review(moderator, request, 'approved')).rejects.toMatchObject({
    code: 'case_closed',
  });
});

test('a moderator’s own selfie is left to the others', async () => {
  await changeMainPhoto(moderator);
  await sendSelfie(moderator);
  const [own] = await selfiesFor(await world.member({ role: 'moderator' }));

  expect(await selfiesFor(moderator)).toEqual([]);
  await expect(review(moderator, own, 'approved')).rejects.toMatchObject({ code: 'own_case' });
});
