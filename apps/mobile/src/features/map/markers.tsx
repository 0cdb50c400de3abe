import {
  type Bounds,
  CATEGORY_NAMES,
  type MapContent,
  type MapEvent,
  type Point,
} from '@hereabouts/contract';
import { memo, type ReactNode, useMemo } from 'react';
import { EventPin } from '../../components/events/event-pin';
import { outside } from '../../core/outside';
import { ClusterDisc } from './cluster-disc';
import { indexContent, marksIn } from './clustering';

// Each marker takes plain values only, so that it renders again only when it has itself changed.

type PinFacts = Pick<MapEvent, 'id' | 'title' | 'category' | 'visibility' | 'isGoing'>;

interface PinMarkerProps extends PinFacts, Point {
  selected: boolean;
  onPress: (eventId: string, point: Point) => void;
}

const PinMarker = memo(function PinMarker(props: PinMarkerProps): ReactNode {
  const { id, title, category, visibility, isGoing, selected, onPress } = props;
  const { Marker } = outside().maps;
  const point = { latitude: props.latitude, longitude: props.longitude };
  const lock = visibility === 'private' ? 'private' : null;
  const badge = isGoing ? 'joined' : lock;

  return (
    <Marker
      point={point}
      label={`${title}, ${CATEGORY_NAMES[category]}${isGoing ? ', going' : ''}`}
      look={`${category} ${badge} ${selected}`}
      raised={selected}
      onPress={() => onPress(id, point)}
    >
      <EventPin category={category} badge={badge} selected={selected} />
    </Marker>
  );
});

interface ClusterMarkerProps extends Bounds, Point {
  count: number;
  onPress: (bounds: Bounds) => void;
}

const ClusterMarker = memo(function ClusterMarker(props: ClusterMarkerProps): ReactNode {
  const { count, latitude, longitude, onPress, ...bounds } = props;
  const { Marker } = outside().maps;

  return (
    <Marker
      point={{ latitude, longitude }}
      label={`Zoom to ${count} events`}
      look={String(count)}
      onPress={() => onPress(bounds)}
    >
      <ClusterDisc count={count} />
    </Marker>
  );
});

interface Props {
  content: MapContent;
  bounds: Bounds;
  zoom: number;
  selectedId: string | null;
  onPinPress: PinMarkerProps['onPress'];
  onClusterPress: ClusterMarkerProps['onPress'];
}

export function Markers(props: Props): ReactNode {
  const { content, bounds, selectedId, onPinPress, onClusterPress } = props;
  // A phone reports a slightly different zoom after every pan, which must not move a fan.
  const zoom = Math.round(props.zoom * 4) / 4;
  const index = useMemo(() => indexContent(content), [content]);
  const { pins, clusters } = useMemo(() => marksIn(index, bounds, zoom), [index, bounds, zoom]);

  return (
    <>
      {clusters.map((cluster) => (
        <ClusterMarker
          key={`${cluster.location.latitude} ${cluster.location.longitude}`}
          count={cluster.count}
          {...cluster.location}
          {...cluster.bounds}
          onPress={onClusterPress}
        />
      ))}
      {pins.map(({ event, point }) => (
        <PinMarker
          key={event.id}
          id={event.id}
          title={event.title}
          category={event.category}
          visibility={event.visibility}
          isGoing={event.isGoing}
          {...point}
          selected={event.id === selectedId}
          onPress={onPinPress}
        />
      ))}
    </>
  );
}
