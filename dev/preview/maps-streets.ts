import type { MapColors } from '@hereabouts/mobile/src/core/place/map-colors';
import { type Coords, GridLayer } from 'leaflet';
import chicago from './data/chicago.json';
import { LAYERS, SOURCE_ZOOM, type StreetTile, TILE_UNITS } from './maps-layers';

const TILE_POINTS = 256;

function drawStreets(
  pen: CanvasRenderingContext2D,
  tile: StreetTile,
  colors: MapColors,
  zoom: number,
): void {
  pen.clip(new Path2D(`M0 0H${TILE_UNITS}V${TILE_UNITS}H0z`));
  pen.fillStyle = colors.land;
  pen.fillRect(0, 0, TILE_UNITS, TILE_UNITS);
  pen.lineCap = 'round';
  pen.lineJoin = 'round';

  for (const { name, width } of LAYERS) {
    const path = new Path2D(tile.paths[name]);
    if (width) {
      pen.strokeStyle = colors[name];
      // Roads widen more slowly than the map grows.
      pen.lineWidth = width * 0.8 ** (zoom - SOURCE_ZOOM);
      pen.stroke(path);
    } else {
      pen.fillStyle = colors[name];
      pen.fill(path);
    }
  }
}

/** Central Chicago. The rest of the globe is a plain grid, which still shows the map moving. */
export class Streets extends GridLayer {
  constructor(private readonly colors: MapColors) {
    super({ attribution: '© OpenStreetMap contributors', tileSize: TILE_POINTS });
  }

  protected override createTile({ x, y, z }: Coords): HTMLElement {
    const pixels = TILE_POINTS * devicePixelRatio;
    const canvas = document.createElement('canvas');
    canvas.width = pixels;
    canvas.height = pixels;
    const pen = canvas.getContext('2d');
    if (!pen) return canvas;

    pen.strokeStyle = this.colors.street;
    pen.strokeRect(0, 0, pixels, pixels);

    const sourcePixels = pixels * 2 ** (z - SOURCE_ZOOM);
    for (const tile of chicago.tiles) {
      const left = tile.x * sourcePixels - x * pixels;
      const top = tile.y * sourcePixels - y * pixels;
      const overlaps = Math.max(left, top) < pixels && Math.min(left, top) > -sourcePixels;
      if (!overlaps) continue;

      pen.save();
      pen.translate(left, top);
      pen.scale(sourcePixels / TILE_UNITS, sourcePixels / TILE_UNITS);
      drawStreets(pen, tile, this.colors, z);
      pen.restore();
    }
    return canvas;
  }
}
