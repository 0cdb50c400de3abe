// Writes dev/preview/data/chicago.json, the streets of the preview's map.
//
//   npm pack @mapbox/mvt-fixtures@4.0.0 && tar xzf mapbox-mvt-fixtures-4.0.0.tgz   (in any folder)
//   npx tsx dev/scripts/cut-streets.ts <that folder>/package/real-world/chicago

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import type { StreetTile } from '../preview/maps-layers';

const OUTPUT = new URL('../preview/data/chicago.json', import.meta.url);
const CREDIT =
  '© OpenStreetMap contributors, under the Open Database License 1.0: https://www.openstreetmap.org/copyright';
const GEOMETRY_TYPES = { line: 2, area: 3 };

/** Each step is relative to the last, which keeps the numbers short. */
function toPath(feature: VectorTileFeature): string {
  const lines = feature.loadGeometry().map((points) => {
    const [start, ...steps] = points.map(({ x, y }, index) => {
      const before = points[index - 1] ?? { x: 0, y: 0 };
      return `${x - before.x} ${y - before.y}`;
    });
    return `M${start}l${steps.join(' ')}`;
  });
  return lines.join('').replaceAll(' -', '-');
}

function cutTile(folder: string, fileName: string): StreetTile {
  const [, x, y] = fileName.split(/[-.]/);
  const { layers } = new VectorTile(new PbfReader(readFileSync(join(folder, fileName))));

  function pathOf(layerName: string, shape: 'line' | 'area', classes?: string[]): string {
    const layer = layers[layerName];
    if (!layer) return '';
    return Array.from({ length: layer.length }, (_, index) => layer.feature(index))
      .filter(({ type }) => type === GEOMETRY_TYPES[shape])
      .filter(({ properties }) => !classes || classes.includes(String(properties.class)))
      .map(toPath)
      .join('');
  }

  const paths = {
    park: pathOf('landuse', 'area', ['park', 'cemetery', 'wood']),
    water: pathOf('water', 'area'),
    street: pathOf('road', 'line', ['street', 'street_limited', 'pedestrian', 'link', 'tertiary']),
    avenue: pathOf('road', 'line', ['primary', 'secondary', 'motorway_link']),
    highway: pathOf('road', 'line', ['motorway', 'trunk']),
  };
  return { x: Number(x), y: Number(y), paths };
}

const [, , folder] = process.argv;
if (!folder) throw new Error('Name the folder that holds Chicago’s .mvt files.');

const tiles = readdirSync(folder).map((fileName) => cutTile(folder, fileName));
writeFileSync(OUTPUT, `${JSON.stringify({ credit: CREDIT, tiles }, null, 1)}\n`);
