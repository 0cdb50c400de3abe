import type { Generated } from 'kysely';

export interface ChatTables {
  conversations: {
    id: Generated<string>;
    type: 'event' | 'direct';
    eventId: string | null;
    /** The two members of a direct chat, the lower id first. */
    firstUserId: string | null;
    secondUserId: string | null;
    lastSeq: Generated<number>;
    lastMessageAt: Date | null;
    createdAt: Date;
  };
  conversationMembers: {
    conversationId: string;
    userId: string;
    lastReadSeq: Generated<number>;
    readAt: Date | null;
    joinedAt: Date;
  };
  messages: {
    id: Generated<string>;
    conversationId: string;
    seq: number;
    senderId: string;
    clientId: string;
    text: string | null;
    photoUrl: string | null;
    photoAspect: number | null;
    replyToId: string | null;
    replyPreview: string | null;
    createdAt: Date;
    deletedAt: Date | null;
  };
}
