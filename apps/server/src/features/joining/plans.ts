import { type api, PAGE_SIZE, type PlanPeriod, type ReplyOf } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import { readPage } from '../../core/paging';
import type { Viewer } from '../../core/sessions';
import { canSeeEvent } from '../access/events';
import { readEvents } from '../events/event-view';

const PERIODS = {
  // A "no" stays listed until the event is over, for a member who missed its notice.
  upcoming: { finishes: '>', order: 'asc', states: ['joined', 'requested', 'declined', 'removed'] },
  past: { finishes: '<=', order: 'desc', states: ['joined', 'requested'] },
} as const;

async function countWaitingRequests(ctx: Context, hostId: string): Promise<number> {
  const { count } = await ctx.db
    .selectFrom('events')
    .innerJoin('participations', 'participations.eventId', 'events.id')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('hostId', '=', hostId)
    .where('status', '=', 'scheduled')
    .where('finishAt', '>', ctx.now())
    .where('state', '=', 'requested')
    .executeTakeFirstOrThrow();
  return count;
}

export async function listPlans(
  ctx: Context,
  viewer: Viewer,
  { period, offset }: { period: PlanPeriod; offset: number },
): Promise<ReplyOf<typeof api.getPlans>> {
  const { finishes, order, states } = PERIODS[period];
  const plans = ctx.db
    .selectFrom('participations')
    .innerJoin('events', 'events.id', 'participations.eventId')
    .select('events.id')
    .where('userId', '=', viewer.id)
    .where('state', 'in', states)
    .where('finishAt', finishes, ctx.now())
    .where(canSeeEvent(viewer.id))
    .orderBy('startAt', order)
    .orderBy('events.id');

  const [{ rows, nextOffset }, waitingRequestCount] = await Promise.all([
    readPage(plans, { offset, pageSize: PAGE_SIZE }),
    countWaitingRequests(ctx, viewer.id),
  ]);
  const eventIds = rows.map(({ id }) => id);
  return { events: await readEvents(ctx, viewer, eventIds), nextOffset, waitingRequestCount };
}
