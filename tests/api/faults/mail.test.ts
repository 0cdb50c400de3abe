import { api } from '@hereabouts/contract';
import { openMailbox } from '@hereabouts/dev/server/mailbox';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { Link } from '../../support/link';
import { setUpWorld } from '../world';

const mailbox = await openMailbox();
const smtp = await Link.to(mailbox.smtpUrl);
afterAll(async () => {
  smtp.close();
  await mailbox.close();
});

const world = setUpWorld({ settings: { SMTP_URL: smtp.url } });
let host, guest, privateEvent;

beforeEach(async () => {
  [host, guest] = await world.members(2);
  privateEvent = await host.createEvent({ visibility: 'private' });
  smtp.cut();
});

test('while SMTP is down, sign-in says so', async () => {
  const start = world.guest.call(api.startEmailSignIn, { body: { email: guest.email } });

  await expect(start).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
});

test('while SMTP is down, a request to join still succeeds', async () => {
  expect(await guest.join(privateEvent)).toMatchObject({ participation: 'requested' });
});

test('a notice that could not be mailed goes out once SMTP is back', async () => {
  await guest.join(privateEvent);
  await world.finishJobs();

  smtp.restore();

  await expect.poll(() => mailbox.received.filter(({ to }) => to === host.email)).toHaveLength(1);
});
