import { api } from '@hereabouts/contract';

export function report(reporter, targetType, { id }, fields = {}) {
  const body = { targetType, targetId: id, reason: 'harassment', ...fields };
  return reporter.call(api.report, { body });
}

export async function casesFor(moderator) {
  return (await moderator.call(api.getCases)).cases;
}

export function resolve(moderator, { id, reportCount }, action) {
  return moderator.call(api.resolveCase, { params: { id }, body: { action, reportCount } });
}

export async function resolveFirstCase(moderator, action) {
  const [first] = await casesFor(moderator);
  await resolve(moderator, first, action);
}

/** Has the member reported and suspended, and returns the moderator who did it. */
export async function suspend(member) {
  const reporter = await member.world.member({ position: null });
  const moderator = await member.world.member({ role: 'moderator', position: null });
  await report(reporter, 'user', member);
  const cases = await casesFor(moderator);
  await resolve(
    moderator,
    cases.find(({ targetId }) => targetId === member.id),
    'suspend',
  );
  return moderator;
}

export function liftSuspension(moderator, { id }) {
  return moderator.call(api.liftSuspension, { params: { userId: id } });
}

export function unblock(member, { id }) {
  return member.call(api.unblockMember, { params: { userId: id } });
}

/** Returns the selfie's URL. */
export async function sendSelfie(member, bytes) {
  const selfieUrl = await member.upload('selfie', bytes);
  await member.call(api.requestVerification, { body: { selfieUrl } });
  return selfieUrl;
}

export async function selfiesFor(moderator) {
  return (await moderator.call(api.getVerifications)).requests;
}

export function review(moderator, { id }, verdict) {
  return moderator.call(api.reviewVerification, { params: { id }, body: { verdict } });
}

export async function reviewFirstSelfie(moderator, verdict) {
  const [first] = await selfiesFor(moderator);
  await review(moderator, first, verdict);
}
