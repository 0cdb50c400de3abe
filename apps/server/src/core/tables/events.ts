import type { Category, EventStatus, Participation, Point, Visibility } from '@hereabouts/contract';
import type { Generated, Selectable } from 'kysely';

export interface EventTables {
  events: {
    id: Generated<string>;
    hostId: string;
    clientId: string | null;
    title: string;
    category: Category;
    description: Generated<string>;
    coverUrl: string | null;
    startAt: Date;
    endAt: Date | null;
    /** When the event is over, also without an `endAt`. */
    finishAt: Date;
    timeZone: string;
    location: Point;
    /** Where outsiders see the event: `location`, or the centre of its cell when private. */
    pin: Point;
    placeName: string;
    visibility: Visibility;
    status: Generated<EventStatus>;
    maxParticipants: number | null;
    participantCount: number;
    createdAt: Date;
  };
  participations: {
    eventId: string;
    userId: string;
    state: Participation;
    note: string | null;
    /** When the member first asked. The host is told only then. */
    firstRequestedAt: Date | null;
    updatedAt: Date;
  };
}

export type EventRow = Selectable<EventTables['events']>;
