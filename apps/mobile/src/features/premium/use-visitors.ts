import { api, type VisitorsPage } from '@hereabouts/contract';
import { type Pages, usePages } from '../../core/pages';
import { queryFor } from '../../core/queries';

export function useVisitors(): Pages<VisitorsPage> {
  return usePages((offset) => queryFor(api.getVisitors, { query: { offset } }));
}
