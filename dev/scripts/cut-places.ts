// Cuts Chicago's places from OpenStreetMap tiles. apps/server/data/README.md says how to run it.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { haversineKm, type Place } from '@hereabouts/contract';
import { nearestFirst } from '@hereabouts/server/src/features/places/nearest';
import {
  CITIES_FILE,
  type Entry,
  LOCAL_PLACES_FILE,
  readTable,
} from '@hereabouts/server/src/features/places/table';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { toArea, toNameKeys, writeTable } from './place-table';

/** Ranks a place above far-off towns for those nearby, and below the neighbourhood it is named for. */
const PLACE_SIZE = 10_000;
const SAME_PLACE_KM = 0.4;
const SAME_TOWN_KM = 5;
const BY_NEIGHBOURHOOD_KM = 2;

const PARK_TYPES = ['Park', 'Forest', 'Beach', 'Golf Course', 'Marina'];
const VENUE_TYPES = [
  'Attraction',
  'Commercial',
  'Hotel',
  'Mall',
  'Museum',
  'Office',
  'Retail',
  'Stadium',
  'Theatre',
  'Tower',
  'University',
  'Yes',
];

const [tileFolder] = process.argv.slice(2);
if (!tileFolder) throw new Error('Usage: cut-places.ts real-world/chicago');

const neighbourhoods = readTable(CITIES_FILE).filter(({ kind }) => kind === 'neighbourhood');

interface Label extends Pick<Entry, 'name' | 'latitude' | 'longitude'> {
  type: string;
}

function readLabels(folder: string, layerName: string): Label[] {
  return readdirSync(folder).flatMap((file) => {
    const [zoom = 0, x = 0, y = 0] = file.split(/\D/).map(Number);
    const layer = new VectorTile(new PbfReader(readFileSync(join(folder, file)))).layers[layerName];
    if (!layer) return [];

    return Array.from({ length: layer.length }, (_, index) =>
      layer.feature(index).toGeoJSON(x, y, zoom),
    ).flatMap(({ geometry, properties }) => {
      if (geometry.type !== 'Point' || !properties?.name) return [];
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      return { name: properties.name, type: properties.type, latitude, longitude };
    });
  });
}

function toEntry(label: Label, kind: Place['kind'], region = 'Chicago'): Entry {
  return {
    ...label,
    id: `${kind}:${label.latitude.toFixed(4)},${label.longitude.toFixed(4)}`,
    kind,
    size: PLACE_SIZE,
    keys: toNameKeys([label.name]),
    area: toArea(region, 'US', 'Illinois IL'),
  };
}

/** Stations on one street share its name, so the neighbourhood tells them apart. */
function toStation(label: Label): Entry {
  const name = /Station|Center/.test(label.name) ? label.name : `${label.name} station`;
  const [neighbourhood] = nearestFirst(
    neighbourhoods,
    (one) => haversineKm(label, one),
    BY_NEIGHBOURHOOD_KM,
  );
  return toEntry(
    { ...label, name },
    'station',
    neighbourhood && `By ${neighbourhood.name}, Chicago`,
  );
}

/** A label near a tile's edge is in the next tile too. */
function isSame(one: Entry, other: Entry): boolean {
  return one.name === other.name && haversineKm(one, other) < SAME_PLACE_KM;
}

function isNewNeighbourhood(label: Label): boolean {
  const isKnown = neighbourhoods.some(
    (known) => known.name === label.name && haversineKm(label, known) < SAME_TOWN_KM,
  );
  return label.type === 'neighbourhood' && !isKnown;
}

const sights = readLabels(tileFolder, 'poi_label');
const entries = [
  ...sights.filter(({ type }) => PARK_TYPES.includes(type)).map((one) => toEntry(one, 'park')),
  ...sights.filter(({ type }) => VENUE_TYPES.includes(type)).map((one) => toEntry(one, 'venue')),
  ...readLabels(tileFolder, 'rail_station_label').map(toStation),
  ...readLabels(tileFolder, 'place_label')
    .filter(isNewNeighbourhood)
    .map((one) => toEntry(one, 'neighbourhood')),
];
writeTable(
  LOCAL_PLACES_FILE,
  entries.filter((entry) => entry === entries.find((other) => isSame(entry, other))),
);
