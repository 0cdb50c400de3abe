import type { PhotoPurpose } from '@hereabouts/contract';
import type { Context } from '@hereabouts/server/src/core/context';
import { Refusal } from '@hereabouts/server/src/core/refusal';
import type { Viewer } from '@hereabouts/server/src/core/sessions';
import { storePhoto } from '@hereabouts/server/src/features/media/photos';
import { subMinutes } from 'date-fns';
import { TEST_LOGINS } from '../protocol';

/** The server's context, with the demo members at hand by name. */
export interface Stage extends Context {
  member: (name: string) => Viewer;
}

export const DAY_MINUTES = 24 * 60;

export function emailOf(name: string): string {
  return `${name.toLowerCase()}@hereabouts.test`;
}

export function isTestLogin(name: string): boolean {
  return TEST_LOGINS.some(({ email }) => email === emailOf(name));
}

/** The same context with its clock set back, so that what is done through it lies in the past. */
export function minutesAgo<Ctx extends Context>(ctx: Ctx, minutes: number): Ctx {
  return { ...ctx, now: () => subMinutes(ctx.now(), minutes) };
}

export async function upload(
  ctx: Context,
  { accountId }: Pick<Viewer, 'accountId'>,
  purpose: PhotoPurpose,
  picture: Promise<Buffer>,
): Promise<string> {
  return (await storePhoto(ctx, await picture, { accountId, purpose })).url;
}

/** A demo member may since have been blocked or suspended in the app, which must not stop a start. */
export function skipIfRefused(error: unknown): void {
  if (!(error instanceof Refusal)) throw error;
}
