// The streets of the stand-in map and of the Welcome picture: how they are stored and drawn.

/** The data is cut into the map tiles of this zoom, each this many units wide. */
export const SOURCE_ZOOM = 13;
export const TILE_UNITS = 4096;

/** From the bottom up. Areas are filled, and roads stroked at their width in tile units. */
export const LAYERS = [
  { name: 'park', width: null },
  { name: 'water', width: null },
  { name: 'street', width: 13 },
  { name: 'avenue', width: 24 },
  { name: 'highway', width: 38 },
] as const;

type LayerName = (typeof LAYERS)[number]['name'];

export interface StreetTile {
  x: number;
  y: number;
  /** An SVG path for each layer. */
  paths: Record<LayerName, string>;
}
