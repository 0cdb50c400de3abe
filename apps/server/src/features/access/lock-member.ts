import type { Selectable } from 'kysely';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { isAnyOf } from '../../core/sql';
import type { Tables } from '../../core/tables';

// These make changes to a member happen one after another. Take them before an event's lock.

type UserRow = Selectable<Tables['users']>;

export function lockMember(tx: Context, userId: string): Promise<UserRow> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Refuses a viewer who was suspended or deleted while their call waited. */
export async function lockViewer(tx: Context, viewer: Viewer): Promise<UserRow> {
  const member = await lockMember(tx, viewer.id);
  if (member.deletedAt) throw new Refusal('signed_out');
  if (member.suspended) throw new Refusal('suspended');
  return member;
}

/** Locks in the order of ids, so that two callers cannot hold one member each. */
export function lockMembers(tx: Context, userIds: string[]): Promise<UserRow[]> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where(isAnyOf('id', userIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
