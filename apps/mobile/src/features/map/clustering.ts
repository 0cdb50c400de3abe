import type { Bounds, MapCell, MapContent, MapEvent, Point } from '@hereabouts/contract';
import Supercluster from 'supercluster';
import { ZOOM } from '../../device/maps';
import { boundsAround, boundsAt } from './bounds';
import { fanOut } from './fan-out';

const CLUSTER_RADIUS = 56;

/** Several events under one disc. The server's counted cells are clusters already. */
export type Cluster = MapCell;

interface Pin {
  event: MapEvent;
  /** Where the pin is drawn, which in a fan is beside the event's own place. */
  point: Point;
}

export interface Marks {
  pins: Pin[];
  clusters: Cluster[];
}

/** One event, or one counted cell. */
type Leaf = Cluster & { event?: MapEvent };

export type ClusterIndex = Supercluster<Leaf>;

function toLeaf(event: MapEvent): Leaf {
  return { event, count: 1, location: event.location, bounds: boundsAt(event.location) };
}

/** Slow enough to do only for new content, never for a pan. */
export function indexContent({ events, cells }: MapContent): ClusterIndex {
  // Clusters depend on the order of their points, and must not shuffle with each reply.
  const leaves = [...events].sort((a, b) => (a.id < b.id ? -1 : 1)).map(toLeaf);

  return new Supercluster<Leaf>({ radius: CLUSTER_RADIUS, extent: 256, maxZoom: ZOOM.max }).load(
    [...leaves, ...cells].map((leaf) => ({
      type: 'Feature',
      properties: leaf,
      geometry: { type: 'Point', coordinates: [leaf.location.longitude, leaf.location.latitude] },
    })),
  );
}

interface Group {
  location: Point;
  leaves: Leaf[];
}

function groupsIn(
  index: ClusterIndex,
  { west, south, east, north }: Bounds,
  zoom: number,
): Group[] {
  const level = Math.min(Math.round(zoom), ZOOM.max);

  return index.getClusters([west, south, east, north], level).map(({ geometry, properties }) => {
    if (!('cluster_id' in properties))
      return { location: properties.location, leaves: [properties] };

    const [longitude = 0, latitude = 0] = geometry.coordinates;
    const leaves = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
    return { location: { latitude, longitude }, leaves };
  });
}

export function countIn(clusters: Cluster[]): number {
  return clusters.reduce((sum, { count }) => sum + count, 0);
}

/** What to draw. No zoom separates pins on one spot, so at street level they fan out instead. */
export function marksIn(index: ClusterIndex, bounds: Bounds, zoom: number): Marks {
  const isStreetLevel = Math.round(zoom) >= ZOOM.street;
  const marks: Marks = { pins: [], clusters: [] };
  // Lone pins come first: they keep their places, and fans make way for them.
  const groups = groupsIn(index, bounds, zoom).sort((a, b) => a.leaves.length - b.leaves.length);

  for (const { location, leaves } of groups) {
    const count = countIn(leaves);
    const pins = leaves.flatMap(({ event }) => (event ? { event, point: event.location } : []));

    if (count === 1) {
      marks.pins.push(...pins);
    } else if (isStreetLevel && pins.length === count) {
      marks.pins.push(...fanOut(pins, location, zoom, marks.pins));
    } else {
      const around = boundsAround(leaves.map((leaf) => leaf.bounds));
      marks.clusters.push({ count, location, bounds: around });
    }
  }
  return marks;
}
