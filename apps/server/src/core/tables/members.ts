import type { Category, City, Gender, Me } from '@hereabouts/contract';
import type { Generated } from 'kysely';

export interface MemberTables {
  /** Deleting an account empties its row and keeps the id, which messages and blocks point to. */
  users: {
    id: Generated<string>;
    authId: string | null;
    displayName: string;
    birthDate: string | null;
    gender: Gender | null;
    bio: Generated<string>;
    photoUrls: string[];
    interests: Category[];
    city: City | null;
    verification: Generated<Me['verification']>;
    role: Generated<Me['role']>;
    premiumUntil: Date | null;
    boostedUntil: Date | null;
    hideDistance: Generated<boolean>;
    sleepMode: Generated<boolean>;
    emailNotices: Generated<boolean>;
    suspended: Generated<boolean>;
    /** Hidden from People by three open reports. */
    underReview: Generated<boolean>;
    createdAt: Date;
    deletedAt: Date | null;
  };
  subscriptions: { id: string; userId: string; receipt: string; expiresAt: Date };
}
