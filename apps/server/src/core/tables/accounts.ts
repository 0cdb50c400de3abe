import type { PhotoPurpose, PushTarget } from '@hereabouts/contract';
import type { Generated } from 'kysely';
import type { Identity } from '../outside/identity-providers';

export interface AccountTables {
  accounts: { id: Generated<string>; email: string | null; createdAt: Date };
  identities: {
    provider: Identity['provider'];
    subject: string;
    accountId: string;
    /** Apple's, kept only to be revoked. It is of no use without our private key. */
    refreshToken: string | null;
  };
  signInCodes: { email: string; codeHash: string; attempts: number; expiresAt: Date };
  barredSignIns: { hash: string; expiresAt: Date };
  sessions: { id: Generated<string>; tokenHash: string; accountId: string; createdAt: Date };
  pushTokens: PushTarget & { sessionId: string; updatedAt: Date };
  photos: {
    id: string;
    /** The uploader. Null for a report's copy, which outlives them. */
    accountId: string | null;
    purpose: PhotoPurpose | 'evidence';
    /** The member, event, message, verification request or report that shows the photo. */
    attachedTo: string | null;
    width: number;
    height: number;
    createdAt: Date;
  };
}
