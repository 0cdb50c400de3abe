import type { Category, Point } from '@hereabouts/contract';
import type { Generated } from 'kysely';

export interface PeopleTables {
  presence: {
    userId: string;
    position: Point;
    activeAt: Date;
    birthDate: string;
    sleepMode: boolean;
    interests: Category[];
  };
  friendLinks: {
    id: Generated<string>;
    requesterId: string;
    addresseeId: string;
    state: 'pending' | 'accepted' | 'declined' | 'cancelled';
    createdAt: Date;
    updatedAt: Date;
  };
  /** Two rows for each pair of friends, one from either side. */
  friendships: { userId: string; friendId: string; createdAt: Date };
  profileVisits: { visitedId: string; visitorId: string; day: string; visitedAt: Date };
}
