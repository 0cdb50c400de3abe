import type { Context } from '@hereabouts/server/src/core/context';

export async function seedDemoCity(_ctx: Context): Promise<void> {}
