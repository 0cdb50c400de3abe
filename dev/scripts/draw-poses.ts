// Draws the verification poses, and the face that the stand-in camera sees.
// Run it from the root: node --import tsx dev/scripts/draw-poses.ts
import { writeFile } from 'node:fs/promises';
import type { StyleOptions } from '@dicebear/core';
import type { Options } from '@dicebear/notionists';
import sharp from 'sharp';
import { drawAvatar } from '../seed/avatars';

const HANDS = { wave: 'waveLongArm', point: 'pointLongArm', ring: 'okLongArm' } as const;
const MOUTHS = { smile: 'variant03', oh: 'variant15' } as const;
const OPEN_FACE: Options = { eyes: ['variant05'], brows: ['variant12'], glassesProbability: 0 };
const VIOLET = 'ddd6fe';
const PINK = 'fbcfe8';

function posed(gesture: Options['gesture'], lips: Options['lips']): Options {
  return { ...OPEN_FACE, gesture, gestureProbability: 100, lips };
}

for (const [hand, gesture] of Object.entries(HANDS)) {
  for (const [mouth, lips] of Object.entries(MOUTHS)) {
    const look: StyleOptions<Options> = {
      ...posed([gesture], [lips]),
      backgroundColor: [VIOLET],
      hair: ['variant20'],
    };
    await sharp(await drawAvatar('Robin', look))
      .png({ colours: 16, dither: 0 })
      .toFile(`apps/mobile/assets/poses/${hand}-${mouth}.png`);
  }
}

const face = await drawAvatar('Sam', {
  ...posed([HANDS.wave], [MOUTHS.smile]),
  backgroundColor: [PINK],
});
const { data, info } = await sharp(face)
  .resize(390)
  .extend({ top: 170, right: 40, background: `#${PINK}` })
  .toBuffer({ resolveWithObject: true });
const uri = `data:image/jpeg;base64,${data.toString('base64')}`;
const selfie = { width: info.width, height: info.height, uri };
await writeFile('dev/stand-ins/selfie.json', `${JSON.stringify(selfie, null, 2)}\n`);
