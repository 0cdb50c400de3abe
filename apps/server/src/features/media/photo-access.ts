import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
import type { Session, Viewer } from '../../core/sessions';
import type { Tables } from '../../core/tables';
import { canReadConversation } from '../access/conversations';
import { canSeeEvent, canSeeEventDetails } from '../access/events';
import { canSeeMember } from '../access/members';

type Purpose = Tables['photos']['purpose'];

function canSeeHolder(viewer: Viewer, purpose: Purpose, holderId: string): RawBuilder<boolean> {
  const isModerator = sql.lit(viewer.role === 'moderator');
  switch (purpose) {
    case 'profile':
      return sql`${isModerator} or exists (
        select from users where users.id = ${holderId} and ${canSeeMember(viewer.id, 'users.id')}
      )`;
    case 'cover':
      return sql`exists (
        select from events
        where events.id = ${holderId} and ${canSeeEvent(viewer.id)} and ${canSeeEventDetails(viewer.id)}
      )`;
    case 'chat':
      return sql`exists (
        select from messages join conversations on conversations.id = messages.conversation_id
        where messages.id = ${holderId}
          and ${canReadConversation(viewer.id)}
          and ${canSeeMember(viewer.id, 'messages.senderId')}
      )`;
    case 'selfie':
    case 'evidence':
      return isModerator;
  }
}

/** A photo is seen by those who may see what it is attached to, and until then by its uploader. */
export async function canSeePhoto(
  ctx: Context,
  session: Session,
  photoId: string,
): Promise<boolean> {
  const photo = await ctx.db
    .selectFrom('photos')
    .select(['accountId', 'purpose', 'attachedTo'])
    .where('id', '=', photoId)
    .executeTakeFirst();
  if (!photo) return false;
  if (!photo.attachedTo) return photo.accountId === session.accountId;
  if (!session.viewer) return false;

  const { allowed } = await ctx.db
    .selectNoFrom(canSeeHolder(session.viewer, photo.purpose, photo.attachedTo).as('allowed'))
    .executeTakeFirstOrThrow();
  return allowed;
}
