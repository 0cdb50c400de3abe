import type { Context } from '../../core/context';

export async function nameOf(ctx: Context, userId: string): Promise<string> {
  const { displayName } = await ctx.db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return displayName;
}
