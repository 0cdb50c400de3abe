import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { CHICAGO } from '@hereabouts/dev/protocol';
import { seedDemoCity } from '@hereabouts/dev/seed';
import { drawAvatar } from '@hereabouts/dev/seed/avatars';
import { authorize } from '@hereabouts/server/src/core/sessions';
import { signIn } from '@hereabouts/server/src/features/auth/sign-in';
import { storePhoto } from '@hereabouts/server/src/features/media/photos';
import { createProfile } from '@hereabouts/server/src/features/profile/create-profile';
import { updatePosition } from '@hereabouts/server/src/features/profile/position';
import { addDays } from 'date-fns';
import { sql } from 'kysely';
import sharp from 'sharp';

async function createMember(ctx, options) {
  const {
    email = `${randomUUID()}@hereabouts.test`,
    position = CHICAGO.centre,
    role = 'member',
    premium = false,
    onboarded = true,
    displayName = 'Robin',
    hasFace = false,
    ...profile
  } = options;

  const { token } = await signIn(ctx, { provider: 'email', subject: email, email });
  if (!onboarded) return { token, email };

  const { accountId } = await authorize(ctx, token, 'session');
  const face =
    hasFace &&
    (await storePhoto(ctx, await drawAvatar(displayName), { accountId, purpose: 'profile' }));
  const { id } = await createProfile(ctx, accountId, {
    displayName,
    birthDate: '1995-05-17',
    interests: [],
    photoUrls: face ? [face.url] : [],
    cityId: CHICAGO.cityId,
    ...profile,
  });
  const premiumUntil = premium ? addDays(ctx.now(), 30) : null;
  await ctx.db.updateTable('users').set({ role, premiumUntil }).where('id', '=', id).execute();
  if (position) await updatePosition(ctx, id, position);
  return { token, email, id, displayName };
}

async function finishJobs(ctx) {
  const due = sql`select from graphile_worker.jobs where run_at <= now() limit 1`;
  while ((await due.execute(ctx.db)).rows.length > 0) await pause(20);
}

/** Lets tests in other processes set the scene. `World` is the client. */
export function addTestRoutes({ app, ctx, mailbox, push }, clock) {
  const underWay = new Set();
  app.addHook('preHandler', async (request) => void underWay.add(request));
  app.addHook('onSend', async (request) => void underWay.delete(request));

  app.post('/test/members', ({ body }) => createMember(ctx, body));

  app.post('/test/demo-city', async () => {
    await seedDemoCity(ctx);
    return {};
  });

  app.post('/test/clock', ({ body }) => {
    clock.aheadMs = body.aheadMs;
    return {};
  });

  app.post('/test/finish-jobs', async () => {
    await finishJobs(ctx);
    return {};
  });

  app.post('/test/reset', async () => {
    // An app that was just closed may have left a request behind.
    while (underWay.size > 1) await pause(5);
    await finishJobs(ctx);
    await sql`delete from users; delete from accounts; delete from photos`.execute(ctx.db);
    mailbox.received.length = 0;
    push.sent.length = 0;
    return {};
  });

  app.post('/test/jpeg', ({ body: { width = 800, height = 600, background = '#38C6F8' } }) =>
    sharp({ create: { width, height, background, channels: 3 } })
      .jpeg()
      .toBuffer(),
  );
}
