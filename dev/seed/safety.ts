import {
  listVerifications,
  reviewVerification,
} from '@hereabouts/server/src/features/moderation/selfies';
import { block } from '@hereabouts/server/src/features/safety/blocks';
import { fileReport } from '@hereabouts/server/src/features/safety/reports';
import { requestVerification } from '@hereabouts/server/src/features/verification/request';
import { drawPortrait } from './avatars';
import { PEOPLE, type Person } from './script';
import { minutesAgo, skipIfRefused, type Stage, upload } from './stage';

const WAITING_FOR_REVIEW = ['Ines', 'Kenji'];
const SPAMMER = 'Rex';
const PEST = 'Dirk';

async function sendSelfies(stage: Stage, people: Person[]): Promise<void> {
  for (const { name, gender } of people) {
    const member = stage.member(name);
    const selfieUrl = await upload(stage, member, 'selfie', drawPortrait(name, gender));
    await requestVerification(stage, member, selfieUrl).catch(skipIfRefused);
  }
}

export async function verifyMembers(stage: Stage): Promise<void> {
  const moderatorId = stage.member('Morgan').id;
  await sendSelfies(
    stage,
    PEOPLE.filter(({ verified }) => verified),
  );
  for (const { id } of (await listVerifications(stage, moderatorId)).requests) {
    await reviewVerification(stage, moderatorId, id, 'approved');
  }
  await sendSelfies(
    minutesAgo(stage, 90),
    PEOPLE.filter(({ name }) => WAITING_FOR_REVIEW.includes(name)),
  );
}

export async function blockPest(stage: Stage): Promise<void> {
  for (const name of ['Sam', 'Maya', 'Morgan'])
    await block(stage, stage.member(name).id, stage.member(PEST).id);
}

/** One case of each kind. Two reports on the member leave the third, which hides them, to try out. */
export async function reportSpammer(stage: Stage): Promise<void> {
  const { db, member } = stage;
  const spammerId = member(SPAMMER).id;
  const event = await db
    .selectFrom('events')
    .select('id')
    .where('hostId', '=', spammerId)
    .executeTakeFirstOrThrow();
  const message = await db
    .selectFrom('messages')
    .select('id')
    .where('senderId', '=', spammerId)
    .executeTakeFirstOrThrow();

  await fileReport(minutesAgo(stage, 50), member('Priya').id, {
    targetType: 'event',
    targetId: event.id,
    reason: 'spam',
    note: 'This is a sales pitch, not a meetup.',
  });
  await fileReport(minutesAgo(stage, 35), member('Theo').id, {
    targetType: 'message',
    targetId: message.id,
    reason: 'spam',
  });
  await fileReport(minutesAgo(stage, 20), member('Amara').id, {
    targetType: 'user',
    targetId: spammerId,
    reason: 'fake',
    note: 'Asked me for a deposit to hold a seat.',
  });
  await fileReport(minutesAgo(stage, 10), member('Jonas').id, {
    targetType: 'user',
    targetId: spammerId,
    reason: 'spam',
  });
}
