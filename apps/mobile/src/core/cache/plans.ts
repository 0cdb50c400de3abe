import { api, type PlanPeriod, type ReplyOf } from '@hereabouts/contract';
import { type Pages, usePages } from './pages';
import { queryFor } from './queries';

export function usePlans(period: PlanPeriod): Pages<ReplyOf<typeof api.getPlans>> {
  return usePages((offset) => queryFor(api.getPlans, { query: { period, offset } }));
}
