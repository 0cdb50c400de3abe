import sharp from 'sharp';
import type { Light } from './script';

const PALETTES: Record<Light, { high: string; low: string; sun: string; towers: string }> = {
  sunrise: { high: '#7DB7F5', low: '#FFD9A0', sun: '#FFF7DB', towers: '#34466E' },
  dusk: { high: '#4C2A85', low: '#FB923C', sun: '#FFE2A8', towers: '#241543' },
  night: { high: '#0B1030', low: '#5B3AA8', sun: '#F1EEFF', towers: '#080A1E' },
};

const HORIZON = 560;
const TOWER_WIDTH = 60;
const TOWER_HEIGHTS = [
  70, 130, 95, 190, 150, 370, 210, 160, 260, 120, 180, 320, 140, 220, 110, 170, 80, 120, 60, 90,
];

function drawTower(height: number, index: number): string {
  const [x, y] = [index * TOWER_WIDTH, HORIZON - height];
  const masts = height > 300 ? `<path d="M${x + 16} ${y}v-54h3v54zm22 0v-54h3v54z"/>` : '';
  return `${masts}<rect x="${x}" y="${y}" width="${TOWER_WIDTH - 3}" height="${height}"/>
    <rect x="${x + 6}" y="${y + 12}" width="48" height="${height - 24}" fill="url(#windows)"/>`;
}

/** A JPEG of the skyline from the lake, which stands in for members' photos. */
export function drawSkyline(light: Light): Promise<Buffer> {
  const { high, low, sun, towers } = PALETTES[light];
  const view = `<rect width="1200" height="${HORIZON}" fill="url(#sky)"/>
    <circle cx="930" cy="300" r="70" fill="${sun}"/>
    <g fill="${towers}">${TOWER_HEIGHTS.map(drawTower).join('')}</g>`;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${high}"/><stop offset="1" stop-color="${low}"/></linearGradient>
    <pattern id="windows" width="12" height="20" patternUnits="userSpaceOnUse">
      <rect x="8" width="4" height="7" fill="${sun}" opacity="0.45"/>
    </pattern>
    ${view}
    <g transform="translate(0 ${2 * HORIZON}) scale(1 -1)">${view}</g>
    <rect y="${HORIZON}" width="1200" height="240" fill="${high}" opacity="0.65"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
