import { TZDate } from '@date-fns/tz';
import type { EventView } from '@hereabouts/contract';
import { cancelEvent } from '@hereabouts/server/src/features/events/close-events';
import { createEvent } from '@hereabouts/server/src/features/events/create-event';
import { approve, decide } from '@hereabouts/server/src/features/joining/host-decisions';
import { joinEvent } from '@hereabouts/server/src/features/joining/join';
import { setRequestNote } from '@hereabouts/server/src/features/joining/request-note';
import {
  addDays,
  addHours,
  addMinutes,
  differenceInMinutes,
  parse,
  roundToNearestMinutes,
} from 'date-fns';
import { holdChat } from './chats';
import { PEOPLE, type Plan } from './script';
import { drawSkyline } from './skyline';
import { DAY_MINUTES, isTestLogin, minutesAgo, skipIfRefused, type Stage, upload } from './stage';

/** Test logins have yet to read the end of any chat that is younger than this. */
const UNREAD_FOR_MINUTES = 90;

/** A time of today that has passed falls tomorrow. */
function startOf({ start }: Plan, now: Date): Date {
  if (typeof start === 'number')
    return roundToNearestMinutes(addMinutes(now, start), { nearestTo: 30 });
  const [days, time] = start;
  const today = parse(time, 'HH:mm', new TZDate(now, 'America/Chicago'));
  return addDays(today, days === 0 && today < now ? 1 : days);
}

/** The named guests, then a crowd in which those who share the interest come first. */
function guestsOf(plan: Plan): string[] {
  const named = [plan.host, ...plan.guests, ...Object.keys(plan.requests)];
  const hostIndex = PEOPLE.findIndex(({ name }) => name === plan.host);
  const others = [...PEOPLE.slice(hostIndex), ...PEOPLE.slice(0, hostIndex)].filter(
    ({ name }) => !named.includes(name) && !isTestLogin(name),
  );
  const keen = others.filter(({ interests }) => interests.includes(plan.category));
  const crowd = [...new Set([...keen, ...others])].slice(0, plan.crowd);
  return [...plan.guests, ...crowd.map(({ name }) => name)];
}

async function publish(stage: Stage, plan: Plan, startAt: Date, key: string): Promise<EventView> {
  const { title, category, description, location, placeName, visibility, maxParticipants } = plan;
  const host = stage.member(plan.host);
  return createEvent(stage, host, {
    title,
    category,
    description,
    location,
    placeName,
    visibility,
    maxParticipants,
    clientId: `${key}:${startAt.getTime()}`,
    coverUrl: plan.cover && (await upload(stage, host, 'cover', drawSkyline(plan.cover))),
    startAt: startAt.toISOString(),
    endAt: plan.hours ? addHours(startAt, plan.hours).toISOString() : null,
  });
}

async function fillSeats(stage: Stage, plan: Plan, { id }: EventView): Promise<void> {
  for (const [index, name] of guestsOf(plan).entries()) {
    const then = minutesAgo(stage, DAY_MINUTES - index * 20);
    const guest = stage.member(name);
    await joinEvent(then, guest, id);
    if (plan.visibility === 'private')
      await decide(then, stage.member(plan.host), { id, userId: guest.id }, approve);
  }
  for (const [index, [name, note]] of Object.entries(plan.requests).entries()) {
    const then = minutesAgo(stage, index * 70);
    await joinEvent(then, stage.member(name), id);
    if (note) await setRequestNote(then, stage.member(name), id, note);
  }
}

/** `quietMinutes` is how long the event's chat has been silent, so that chats differ in age. */
async function playOut(stage: Stage, plan: Plan, key: string, quietMinutes: number): Promise<void> {
  const startAt = startOf(plan, stage.now());
  const ageMinutes = Math.max(quietMinutes, differenceInMinutes(stage.now(), startAt));
  const then = minutesAgo(stage, ageMinutes);

  const event = await publish(minutesAgo(then, 2 * DAY_MINUTES), plan, startAt, key);
  await fillSeats(then, plan, event);
  if (event.conversationId && plan.chat.length > 0) {
    const readers = [plan.host, ...guestsOf(plan)].filter(
      (name) => !isTestLogin(name) || ageMinutes > UNREAD_FOR_MINUTES,
    );
    await holdChat(then, { conversationId: event.conversationId, readers, lines: plan.chat });
  }
  if (plan.cancelled) await cancelEvent(then, stage.member(plan.host), event.id);
}

/** Plays out each plan that has no event finishing after `since`, even a renamed or cancelled one. */
export async function topUpEvents(stage: Stage, plans: Plan[], since: Date): Promise<void> {
  const events = await stage.db
    .selectFrom('events')
    .select('clientId')
    .where('finishAt', '>', since)
    .execute();
  const playedKeys = new Set(events.map(({ clientId }) => clientId?.split(':')[0]));

  for (const [index, plan] of plans.entries()) {
    const key = plan.title.replace(/\W+/g, '-');
    if (!playedKeys.has(key)) await playOut(stage, plan, key, index * 25).catch(skipIfRefused);
  }
}
