import type { PoseCode } from '@hereabouts/contract';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import pointOh from '../../../assets/poses/point-oh.png';
import pointSmile from '../../../assets/poses/point-smile.png';
import ringOh from '../../../assets/poses/ring-oh.png';
import ringSmile from '../../../assets/poses/ring-smile.png';
import waveOh from '../../../assets/poses/wave-oh.png';
import waveSmile from '../../../assets/poses/wave-smile.png';

// The artwork is Notionists by Zoish (CC0).
const POSES: Record<PoseCode, { picture: number; words: string }> = {
  wave_smile: { picture: waveSmile, words: 'Show your palm and smile' },
  wave_oh: { picture: waveOh, words: 'Show your palm and say “oh”' },
  point_smile: { picture: pointSmile, words: 'Point up and smile' },
  point_oh: { picture: pointOh, words: 'Point up and say “oh”' },
  ring_smile: { picture: ringSmile, words: 'Make an OK sign and smile' },
  ring_oh: { picture: ringOh, words: 'Make an OK sign and say “oh”' },
};

export function describePose(code: PoseCode): string {
  return POSES[code].words;
}

/** Decoration: show `describePose` beside it. */
export function PosePicture({
  code,
  style,
}: {
  code: PoseCode;
  style: ImageProps['style'];
}): ReactNode {
  return <Image aria-hidden source={POSES[code].picture} style={style} />;
}
