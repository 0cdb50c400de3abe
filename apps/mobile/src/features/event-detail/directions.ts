import type { Point } from '@hereabouts/contract';
import { Platform } from 'react-native';
import { outside } from '../../core/outside';
import { showToast } from '../../core/toast';

/** By coordinates, since the place's name is the host's own words and may match somewhere else. */
export function openDirections({ latitude, longitude }: Point): void {
  const point = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
  const url =
    Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${point}` : `geo:${point}?q=${point}`;

  outside()
    .system.openUrl(url)
    .catch(() => showToast({ kind: 'problem', title: 'This phone has no maps app to open.' }));
}
