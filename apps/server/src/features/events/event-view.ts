import {
  type EventView,
  type Member,
  type Participation,
  PRIVATE_EVENT_TITLE,
  roundedDistanceKm,
} from '@hereabouts/contract';
import { type Compilable, type RawBuilder, sql } from 'kysely';
import { compileOnce } from '../../core/compile-once';
import type { Context } from '../../core/context';
import type { Database } from '../../core/database';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { isAnyOf } from '../../core/sql';
import type { EventRow } from '../../core/tables/events';
import { withOffsetOf } from '../../core/zoned-time';
import { canSeeEvent, canSeeEventDetails } from '../access/events';
import { canSeeMember, isFriendOf, memberJson } from '../access/members';
import { statusAt } from './status';

const FACES_SHOWN = 6;

interface Guest {
  member: Member;
  isFriend: boolean;
}

interface ViewRow extends EventRow {
  host: Member;
  guests: Guest[];
  seesDetails: boolean;
  participation: Participation | null;
  note: string | null;
  pendingRequestCount: number;
  conversationId: string;
}

/** The viewer, all their friends, and enough others to fill the row of faces. */
function guestsFor(viewerId: string): RawBuilder<Guest[]> {
  const isFriend = isFriendOf(viewerId, 'going.userId');
  return sql`(
    select coalesce(json_agg(
      json_build_object('member', ${memberJson('users')}, 'isFriend', guest.is_friend) order by guest.place
    ), '[]')
    from (
      select going.user_id, ${isFriend} as is_friend, row_number() over (
        order by going.user_id = ${viewerId} desc, ${isFriend} desc, going.updated_at
      ) as place
      from participations as going
      where going.event_id = events.id and going.state = 'joined'
        and ${canSeeMember(viewerId, 'going.userId')}
    ) as guest
    join users on users.id = guest.user_id
    where guest.is_friend or guest.place <= ${sql.lit(FACES_SHOWN)}
  )`;
}

function pendingRequestCountFor(viewerId: string): RawBuilder<number> {
  return sql`(
    select count(*) from participations as waiting
    where events.host_id = ${viewerId} and waiting.event_id = events.id and waiting.state = 'requested'
  )`;
}

function toEventView(row: ViewRow, viewer: Viewer, now: Date): EventView {
  const details = row.seesDetails ? row : null;
  const guests = details?.guests ?? [];
  const location = details?.location ?? row.pin;
  const status = statusAt(row, now);

  return {
    id: row.id,
    detailsHidden: !details,
    title: details?.title ?? PRIVATE_EVENT_TITLE,
    category: row.category,
    description: details?.description ?? null,
    coverUrl: details?.coverUrl ?? null,
    startAt: withOffsetOf(row.timeZone, row.startAt),
    endAt: row.endAt && withOffsetOf(row.timeZone, row.endAt),
    timeZone: row.timeZone,
    location,
    placeName: details?.placeName ?? null,
    distanceKm: roundedDistanceKm(viewer.position, location),
    visibility: row.visibility,
    status,
    maxParticipants: row.maxParticipants,
    participantCount: row.participantCount,
    host: row.host,
    isHost: row.hostId === viewer.id,
    participants: guests.slice(0, FACES_SHOWN).map(({ member }) => member),
    friendsGoing: guests.filter(({ isFriend }) => isFriend).map(({ member }) => member),
    participation: row.participation,
    requestNote: row.participation === 'requested' ? row.note : null,
    pendingRequestCount: status === 'scheduled' ? row.pendingRequestCount : 0,
    conversationId: row.participation === 'joined' ? row.conversationId : null,
  };
}

function selectViews(
  db: Database,
  viewerId: string,
  which: RawBuilder<boolean>,
): Compilable<ViewRow> {
  return db
    .selectFrom('events')
    .innerJoin('users as host', 'host.id', 'events.hostId')
    .innerJoin('conversations', 'conversations.eventId', 'events.id')
    .leftJoin('participations as own', (join) =>
      join.onRef('own.eventId', '=', 'events.id').on('own.userId', '=', viewerId),
    )
    .selectAll('events')
    .select([
      'own.state as participation',
      'own.note',
      'conversations.id as conversationId',
      memberJson('host').as('host'),
      guestsFor(viewerId).as('guests'),
      canSeeEventDetails(viewerId).as('seesDetails'),
      pendingRequestCountFor(viewerId).as('pendingRequestCount'),
    ])
    .where(which)
    .where(canSeeEvent(viewerId));
}

/** The events among `eventIds` that the viewer may see, as they may see them, in that order. */
export async function readEvents(
  ctx: Context,
  viewer: Viewer,
  eventIds: string[],
): Promise<EventView[]> {
  if (eventIds.length === 0) return [];
  const { rows } = await ctx.db.executeQuery(
    selectViews(ctx.db, viewer.id, isAnyOf('events.id', eventIds)),
  );
  return rows
    .sort((a, b) => eventIds.indexOf(a.id) - eventIds.indexOf(b.id))
    .map((row) => toEventView(row, viewer, ctx.now()));
}

// Not `readEvents` with one id: PostgreSQL plans anew for every list, and keeps this plan.
const selectView = compileOnce((db, { viewerId, eventId }: { viewerId: string; eventId: string }) =>
  selectViews(db, viewerId, sql`events.id = ${eventId}`),
);

export async function readEvent(ctx: Context, viewer: Viewer, eventId: string): Promise<EventView> {
  const [row] = await selectView(ctx.db, { viewerId: viewer.id, eventId });
  if (!row) throw new Refusal('event_not_available');
  return toEventView(row, viewer, ctx.now());
}
