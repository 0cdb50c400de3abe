// Joins five screenshots of the demo city into docs/screens.png, for the README.
//
//   npm run screenshots -- demo-city
//   npx tsx dev/scripts/join-screens.ts

import sharp from 'sharp';
import chicago from '../preview/data/chicago.json';

const SHOTS = [
  'demo-card-regular-dark',
  'demo-event-regular-light',
  'demo-chat-regular-dark',
  'demo-requests-regular-light',
  'demo-people-regular-dark',
];
const WIDTH = 520;
const HEIGHT = 1125;
const CORNER = 56;
const GAP = 32;

function drawFrame(paint: string): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      <rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="${CORNER}" ${paint}/>
    </svg>`);
}

/** The grey edge keeps a screen apart from a page of its own colour. */
function roundOff(shot: string): Promise<Buffer> {
  return sharp(`screenshots/${shot}.png`)
    .resize(WIDTH, HEIGHT)
    .composite([
      { input: drawFrame('fill="black"'), blend: 'dest-in' },
      { input: drawFrame('fill="none" stroke="#85878D" stroke-width="2"') },
    ])
    .toBuffer();
}

const join = { across: SHOTS.length, shim: GAP, background: 'transparent' };
await sharp(await Promise.all(SHOTS.map(roundOff)), { join })
  .withExif({ IFD0: { Copyright: chicago.credit } })
  .png({ palette: true })
  .toFile('docs/screens.png');
