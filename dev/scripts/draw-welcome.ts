// Draws the streets behind the Welcome screen into apps/mobile/assets, once for each theme.
//
//   npx tsx dev/scripts/draw-welcome.ts

import { fileURLToPath } from 'node:url';
import { type MapColors, mapColors } from '@hereabouts/mobile/src/core/place/map-colors';
import sharp from 'sharp';
import chicago from '../preview/data/chicago.json';
import { LAYERS, type StreetTile, TILE_UNITS } from '../preview/maps-layers';

/** Lincoln Park down to the river, in tiles. */
const VIEW = { x: 2101.32, y: 3043.62, width: 1.1, height: 1.32 };
const PIXELS_PER_TILE = 1000;

function drawTile({ x, y, paths }: StreetTile, colors: MapColors): string {
  const layers = LAYERS.map(({ name, width }) =>
    width
      ? `<path d="${paths[name]}" fill="none" stroke="${colors[name]}" stroke-width="${width}"/>`
      : `<path d="${paths[name]}" fill="${colors[name]}"/>`,
  );
  const left = (x - VIEW.x) * TILE_UNITS;
  const top = (y - VIEW.y) * TILE_UNITS;
  return `<g transform="translate(${left} ${top})">${layers.join('')}</g>`;
}

function drawPicture(colors: MapColors): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" stroke-linecap="round" stroke-linejoin="round"
      width="${VIEW.width * PIXELS_PER_TILE}" height="${VIEW.height * PIXELS_PER_TILE}"
      viewBox="0 0 ${VIEW.width * TILE_UNITS} ${VIEW.height * TILE_UNITS}">
      <rect width="100%" height="100%" fill="${colors.land}"/>
      ${chicago.tiles.map((tile) => drawTile(tile, colors)).join('')}
    </svg>`;
}

for (const [scheme, colors] of Object.entries(mapColors)) {
  const file = new URL(`../../apps/mobile/assets/welcome-${scheme}.png`, import.meta.url);
  await sharp(Buffer.from(drawPicture(colors)))
    .withExif({ IFD0: { Copyright: chicago.credit } })
    .png({ palette: true, dither: 0 })
    .toFile(fileURLToPath(file));
}
