import { api } from '@hereabouts/contract';
import { sql } from 'kysely';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';

export const health: Feature = {
  routes: [
    route(api.health, async (ctx) => {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok' as const };
    }),
  ],
};
