// Draws the app's icons and splash: npx tsx dev/scripts/draw-icons.ts
import {
  DOTS,
  GROUND,
  LOGO,
  MARK,
  PIN_PATH,
  toSvg,
} from '@hereabouts/server/src/features/pages/logo';
import sharp from 'sharp';

const ASSETS = 'apps/mobile/assets';

// Android may crop an adaptive icon to the middle two thirds.
const ADAPTIVE_SCALE = 0.68;

const SILHOUETTE = `<path d="${PIN_PATH}${DOTS.map(({ path }) => path).join('')}" fill="#FFF" fill-rule="evenodd" transform="translate(0 40)"/>`;

function draw(shapes: string, scale = 1): ReturnType<typeof sharp> {
  const transform = `translate(512 512) scale(${scale}) translate(-512 -512)`;
  return sharp(Buffer.from(toSvg(`<g transform="${transform}">${shapes}</g>`))).png({
    compressionLevel: 9,
  });
}

// The App Store refuses an icon with an alpha channel.
await draw(GROUND + MARK)
  .removeAlpha()
  .toFile(`${ASSETS}/icon.png`);
await draw(GROUND).toFile(`${ASSETS}/adaptive-background.png`);
await draw(MARK, ADAPTIVE_SCALE).toFile(`${ASSETS}/adaptive-foreground.png`);
await draw(SILHOUETTE, ADAPTIVE_SCALE).toFile(`${ASSETS}/adaptive-monochrome.png`);
await draw(SILHOUETTE, 1.4).resize(96).toFile(`${ASSETS}/notification-icon.png`);
await draw(LOGO).resize(512).toFile(`${ASSETS}/splash.png`);
