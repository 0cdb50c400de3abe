import { api } from '@hereabouts/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { deleteMessage, eventWith } from '../../support/chat';
import { casesFor, report, resolveFirstCase } from '../../support/safety';
import { setUpWorld } from '../world';
import { idsInPeople, photoFilesIn } from './views';

const world = setUpWorld();
let reporter, offender, moderator;

beforeEach(async () => {
  [reporter, offender] = await world.members(2);
  moderator = await world.member({ role: 'moderator' });
});

async function offendingMessage(content = 'Send me money') {
  const { conversationId } = await eventWith(offender, reporter);
  return offender.send(conversationId, content);
}

async function reportedPhotoMessage() {
  const message = await offendingMessage({ text: 'Look', photoUrl: await offender.upload('chat') });
  await report(reporter, 'message', message);
  return message;
}

describe('filing', () => {
  test('a report reaches the moderators with its reason and note', async () => {
    await report(reporter, 'user', offender, {
      reason: 'fake',
      note: '  These are Zoë’s photos 😠 ',
    });

    expect(await casesFor(moderator)).toMatchObject([
      {
        author: { id: offender.id },
        reports: [
          { reporter: { id: reporter.id }, reason: 'fake', note: 'These are Zoë’s photos 😠' },
        ],
      },
    ]);
  });

  test('a note holds 500 characters and no more', async () => {
    await report(reporter, 'user', offender, { note: '😠'.repeat(500) });

    const tooLong = report(reporter, 'user', offender, { note: '😠'.repeat(501) });

    await expect(tooLong).rejects.toMatchObject({
      fields: { note: 'Use 500 characters or fewer' },
    });
  });

  test('a report that is sent twice counts once', async () => {
    await Promise.all([report(reporter, 'user', offender), report(reporter, 'user', offender)]);

    expect(await casesFor(moderator)).toMatchObject([{ reportCount: 1 }]);
  });

  test('a second report with a new note joins the first', async () => {
    await report(reporter, 'user', offender, { note: 'Rude' });
    await report(reporter, 'user', offender, { note: 'Followed me home' });

    expect(await casesFor(moderator)).toMatchObject([
      { reports: [{ note: 'Followed me home' }, { note: 'Rude' }] },
    ]);
  });

  test('a member cannot report their own event', async () => {
    const event = await reporter.createEvent();

    await expect(report(reporter, 'event', event)).rejects.toMatchObject({ code: 'not_yourself' });
  });

  test('blocking the reporter does not stop the report', async () => {
    const message = await offendingMessage();
    await offender.block(reporter);

    await report(reporter, 'message', message);

    expect(await casesFor(moderator)).toHaveLength(1);
  });

  test('a message that is already deleted points the reporter to its sender', async () => {
    const message = await offendingMessage();
    await deleteMessage(offender, message);

    await expect(report(reporter, 'message', message)).rejects.toThrow('report its sender');
  });

  test('the 21st report within an hour is refused', async () => {
    for (let sent = 0; sent < 20; sent++) await report(reporter, 'user', offender);

    await expect(report(reporter, 'user', offender)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });
});

describe('evidence', () => {
  test('outlasts the deletion of a message, photo included', async () => {
    await deleteMessage(offender, await reportedPhotoMessage());
    await world.finishJobs();

    const [{ evidence }] = await casesFor(moderator);

    expect(evidence.text).toBe('Look');
    expect(await moderator.canLoad(evidence.photoUrls[0])).toBe(true);
  });

  test('outlasts an edit of an event', async () => {
    const event = await offender.createEvent({ title: 'Easy money', description: 'Bring cash' });
    await report(reporter, 'event', event);

    await offender.updateEvent(event, { title: 'Picnic', description: '' });

    expect(await casesFor(moderator)).toMatchObject([
      { evidence: { title: 'Easy money', text: 'Bring cash' } },
    ]);
  });

  test('outlasts the deletion of the account', async () => {
    await offender.updateMe({ displayName: 'Vic', photoUrls: [await offender.upload('profile')] });
    await report(reporter, 'user', offender);

    await offender.call(api.deleteMe);
    await world.finishJobs();

    const [{ evidence }] = await casesFor(moderator);
    expect(evidence.title).toBe('Vic');
    expect(await moderator.canLoad(evidence.photoUrls[0])).toBe(true);
  });

  test('is taken anew when an edited profile is reported again', async () => {
    await report(reporter, 'user', offender);
    await offender.updateMe({ bio: 'Worse' });

    await report(reporter, 'user', offender);

    expect((await casesFor(moderator)).map(({ evidence }) => evidence.text)).toEqual(['', 'Worse']);
  });

  test('is for moderators only', async () => {
    await reportedPhotoMessage();

    const [copy] = (await casesFor(moderator))[0].evidence.photoUrls;

    expect([await reporter.canLoad(copy), await offender.canLoad(copy)]).toEqual([false, false]);
  });

  test('leaves no file once the case is resolved', async () => {
    const before = await photoFilesIn(world);
    await report(reporter, 'message', await reportedPhotoMessage(), { note: 'Again' });

    await resolveFirstCase(moderator, 'remove_message');

    expect(await photoFilesIn(world)).toEqual(before);
  });
});

describe('hiding from People', () => {
  async function reportedBy(count, targetType, target) {
    const reporters = await world.members(count);
    await Promise.all(reporters.map((member) => report(member, targetType, target)));
  }

  test('takes reports from three members', async () => {
    await reportedBy(2, 'user', offender);
    expect(await idsInPeople(reporter)).toContain(offender.id);

    await reportedBy(1, 'user', offender);

    expect(await idsInPeople(reporter)).not.toContain(offender.id);
  });

  test('does not follow from one member’s three reports', async () => {
    for (const reason of ['spam', 'fake', 'unsafe'])
      await report(reporter, 'user', offender, { reason });

    expect(await idsInPeople(reporter)).toContain(offender.id);
  });

  test('does not follow from reports on an event', async () => {
    await reportedBy(3, 'event', await offender.createEvent());

    expect(await idsInPeople(reporter)).toContain(offender.id);
  });

  test('puts the case at the head of the queue', async () => {
    await reportedBy(1, 'user', reporter);

    await reportedBy(3, 'user', offender);

    expect(await casesFor(moderator)).toMatchObject([
      { targetId: offender.id, hiddenFromPeople: true, reportCount: 3 },
      { targetId: reporter.id, hiddenFromPeople: false },
    ]);
  });

  test('ends when the reports are dismissed', async () => {
    await reportedBy(3, 'user', offender);

    await resolveFirstCase(moderator, 'dismiss');

    expect(await idsInPeople(reporter)).toContain(offender.id);
  });
});
