import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import sharp from 'sharp';

const PASTELS = ['fde68a', 'bbf7d0', 'bae6fd', 'fbcfe8', 'ddd6fe', 'fed7aa'];
const SIDE_PIXELS = 720;

/** A JPEG of a drawn face, the same for the same name. The artwork is Notionists by Zoish (CC0). */
export function drawAvatar(name: string, look: notionists.Options = {}): Promise<Buffer> {
  const svg = createAvatar(notionists, {
    seed: name,
    size: SIDE_PIXELS,
    backgroundColor: PASTELS,
    beardProbability: 0,
    gestureProbability: 0,
    bodyIconProbability: 0,
    ...look,
  }).toString();
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
