import { createAvatar, type StyleOptions } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import type { Gender } from '@hereabouts/contract';
import sharp from 'sharp';

const PASTELS = ['fde68a', 'bbf7d0', 'bae6fd', 'fbcfe8', 'ddd6fe', 'fed7aa'];
const SIDE_PIXELS = 720;

function variants<const Id extends string>(...ids: Id[]): `variant${Id}`[] {
  return ids.map((id) => `variant${id}` as const);
}

const SMILES = variants('03', '05', '14', '17', '22', '23', '25', '30');
const LOOKS: Record<Gender, notionists.Options> = {
  woman: { hair: variants('02', '08', '10', '23', '28', '36', '37', '39', '41', '47', '48', '57') },
  man: {
    hair: variants('01', '05', '06', '09', '13', '15', '22', '25', '31', '33', '34', '54'),
    beardProbability: 30,
  },
  nonbinary: { hair: variants('04', '11', '20', '29', '43') },
  other: {},
};

/** A JPEG of a drawn face, the same for the same name. The artwork is Notionists by Zoish (CC0). */
export function drawAvatar(
  name: string,
  look: StyleOptions<notionists.Options> = {},
): Promise<Buffer> {
  const svg = createAvatar(notionists, {
    seed: name,
    size: SIDE_PIXELS,
    backgroundColor: PASTELS,
    lips: SMILES,
    beardProbability: 0,
    gestureProbability: 0,
    bodyIconProbability: 0,
    ...look,
  }).toString();
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function drawPortrait(name: string, gender: Gender): Promise<Buffer> {
  return drawAvatar(name, { scale: 115, ...LOOKS[gender] });
}
