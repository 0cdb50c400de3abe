import { api, type VisitorsPage } from '@hereabouts/contract';
import { type Pages, usePages } from '../../core/cache/pages';
import { queryFor } from '../../core/cache/queries';

export function useVisitors(): Pages<VisitorsPage> {
  return usePages((offset) => queryFor(api.getVisitors, { query: { offset } }));
}
