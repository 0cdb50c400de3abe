import { type Context, inTransaction } from '@hereabouts/server/src/core/context';
import { authorize, type Viewer } from '@hereabouts/server/src/core/sessions';
import { signIn, signOut } from '@hereabouts/server/src/features/auth/sign-in';
import { createProfile } from '@hereabouts/server/src/features/profile/create-profile';
import { updateProfile } from '@hereabouts/server/src/features/profile/update-profile';
import { addYears, format, subMonths } from 'date-fns';
import { CHICAGO } from '../protocol';
import { drawPortrait } from './avatars';
import { PEOPLE, type Person } from './script';
import { drawSkyline } from './skyline';
import { DAY_MINUTES, emailOf, isTestLogin, minutesAgo, type Stage, upload } from './stage';

async function viewerOf(ctx: Context, token: string): Promise<Viewer> {
  const { viewer } = await authorize(ctx, token, 'session');
  if (!viewer) throw new Error('A demo member has no profile.');
  return viewer;
}

async function onboard(tx: Context, token: string, person: Person): Promise<void> {
  const { name, gender, age, bio, interests, hideDistance } = person;
  const session = await authorize(tx, token, 'session');
  const photoUrls = [await upload(tx, session, 'profile', drawPortrait(name, gender))];
  if (interests.includes('travel_exploring')) {
    photoUrls.push(await upload(tx, session, 'profile', drawSkyline('dusk')));
  }

  await createProfile(tx, session.accountId, {
    displayName: name,
    birthDate: format(subMonths(tx.now(), age * 12 + 3), 'yyyy-MM-dd'),
    gender,
    bio,
    interests,
    photoUrls,
    cityId: CHICAGO.cityId,
  });
  // Mail to the others would bury the sign-in codes in the dev mailbox.
  await updateProfile(tx, await viewerOf(tx, token), {
    hideDistance,
    emailNotices: isTestLogin(name),
  });
}

function findOrEnrol(ctx: Context, person: Person): Promise<Viewer> {
  return inTransaction(minutesAgo(ctx, 60 * DAY_MINUTES), async (tx) => {
    const email = emailOf(person.name);
    const { token, user } = await signIn(tx, { provider: 'email', subject: email, email });
    if (!user) await onboard(tx, token, person);
    const viewer = await viewerOf(tx, token);
    await signOut(tx, viewer.sessionId);
    return viewer;
  });
}

/** Enrols any demo member who is missing, so a deleted test login is back at the next start. */
export async function gatherMembers(ctx: Context): Promise<Stage> {
  const viewers = new Map<string, Viewer>();
  for (const person of PEOPLE) viewers.set(person.name, await findOrEnrol(ctx, person));

  function member(name: string): Viewer {
    const viewer = viewers.get(name);
    if (!viewer) throw new Error(`No demo member is called ${name}.`);
    return viewer;
  }
  return { ...ctx, member };
}

export async function grantRoles({ db, now, member }: Stage): Promise<void> {
  const users = db.updateTable('users');
  await users
    .set({ premiumUntil: addYears(now(), 1) })
    .where('id', '=', member('Maya').id)
    .execute();
  await users.set({ role: 'moderator' }).where('id', '=', member('Morgan').id).execute();
}
