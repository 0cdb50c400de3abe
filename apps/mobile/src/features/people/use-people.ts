import { api, type PeoplePage } from '@hereabouts/contract';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { type Pages, usePages } from '../../core/cache/pages';
import { queryFor, refresh } from '../../core/cache/queries';
import { useRefreshOnFocus } from '../../core/cache/use-refresh-on-focus';
import { usePosition } from '../../core/place/position';
import { createSavedMemberStore } from '../../core/session/member-stores';
import { type PeopleFilters, WIDEST_FILTERS } from './filters';

export const usePeopleFilters = createSavedMemberStore<PeopleFilters>(
  { ...WIDEST_FILTERS, distanceKm: 25 },
  { name: 'people-filters' },
);

function refreshAfterEachMove(): () => void {
  return usePosition.subscribe((now, before) => {
    if (!shallow(now.reportedCell, before.reportedCell)) void refresh(api.getPeople);
  });
}

export function usePeople(filters: PeopleFilters): Pages<PeoplePage> {
  const interests = filters.interests.join(',');
  useRefreshOnFocus(api.getPeople);
  useEffect(() => refreshAfterEachMove(), []);
  return usePages((offset) =>
    queryFor(api.getPeople, { query: { ...filters, interests, offset } }),
  );
}
