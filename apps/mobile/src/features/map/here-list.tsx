import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Bounds, MapEvent } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EventRow } from '../../components/events/event-row';
import { useTabBarReach } from '../../components/layout/screen';
import { EmptyState } from '../../components/states/empty-state';
import { goTo } from '../../core/routing/navigate';
import { space } from '../../core/theme';
import { describeStart } from '../../core/time/event-times';
import { HAPPENING_NOW } from '../../core/time/happening';
import { useNow } from '../../core/time/use-now';
import { describeDistance, dotted } from '../../core/words';
import type { Here } from './here';

function HereRow({ event, now }: { event: MapEvent; now: Date }): ReactNode {
  const { id, title, category, startAt, distanceKm, isGoing } = event;
  const time = new Date(startAt) <= now ? HAPPENING_NOW : describeStart(event, now);

  return (
    <EventRow
      category={category}
      title={title}
      caption={dotted(time, distanceKm !== null && describeDistance(distanceKm))}
      state={isGoing ? { label: 'Going', tone: 'going' } : null}
      onPress={() => goTo('Event', { eventId: id })}
    />
  );
}

interface Props {
  here: Here;
  onZoomTo: (bounds: Bounds) => void;
}

export function HereList({ here: { events, busiest }, onZoomTo }: Props): ReactNode {
  const now = useNow();
  const paddingBottom = useTabBarReach() + space.gutter;

  return (
    <BottomSheetFlatList
      data={events}
      keyExtractor={({ id }: MapEvent) => id}
      renderItem={({ item }: { item: MapEvent }) => <HereRow event={item} now={now} />}
      ListHeaderComponent={
        busiest && (
          <EmptyState
            icon="search"
            title="Too many to list"
            body="Zoom in, or choose a category, to see each one."
            action={{ label: 'Zoom in', onPress: () => onZoomTo(busiest.bounds) }}
          />
        )
      }
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: space.md, paddingHorizontal: space.gutter } });
