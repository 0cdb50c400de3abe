import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { Bounds, MapContent } from '@hereabouts/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useTabBarReach } from '../../components/layout/screen';
import { EmptyState } from '../../components/states/empty-state';
import { Loaded } from '../../components/states/loaded';
import { useIsOnline } from '../../core/server/online';
import { counted } from '../../core/words';
import type { Here } from './here';
import { HereList } from './here-list';
import { HereSheet, type Summary } from './here-sheet';

interface Props {
  here: Here;
  query: UseQueryResult<MapContent>;
  openness: SharedValue<number>;
  /** Null when no filter is on. */
  onClearFilters: (() => void) | null;
  onCreate: () => void;
  onZoomTo: (bounds: Bounds) => void;
}

/** The viewport's events as a list, which is also how a screen reader reaches them. */
export function EventsHere(props: Props): ReactNode {
  const { here, query, openness, onClearFilters, onCreate, onZoomTo } = props;
  const isOnline = useIsOnline();
  const tabBarReach = useTabBarReach();
  const invitation = onClearFilters
    ? {
        title: 'Nothing matches here',
        body: 'Try other days and categories, or move the map.',
        action: { label: 'Clear filters', onPress: onClearFilters },
      }
    : {
        title: 'Be the first',
        body: 'Start something here, and people nearby will see it on their map.',
        action: { label: 'Create one', onPress: onCreate },
      };

  function summarize(): Summary {
    if (isOnline && query.isError && !query.isFetching) {
      const action = { label: 'Retry', onPress: () => query.refetch() };
      return { title: 'Events didn’t load', action };
    }
    if (here.count > 0) return { title: `${counted(here.count, 'event')} here` };
    if (!isOnline) return { title: 'Connect to see events here' };
    if (!query.data) return { title: 'Looking for events…' };
    return { title: 'No events here', action: invitation.action };
  }

  const summary = summarize();

  return (
    <HereSheet {...summary} openness={openness}>
      {here.count > 0 ? (
        <HereList here={here} onZoomTo={onZoomTo} />
      ) : (
        <BottomSheetScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: tabBarReach }}>
          <Loaded query={query}>
            {() => <EmptyState icon="map" {...invitation} action={summary.action} />}
          </Loaded>
        </BottomSheetScrollView>
      )}
    </HereSheet>
  );
}
