import type { Selectable } from 'kysely';
import type { Context } from '../../core/context';
import type { Tables } from '../../core/tables';

/** Makes changes to one member's standing happen one after another. Take it before other locks. */
export function lockMember(tx: Context, userId: string): Promise<Selectable<Tables['users']>> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
