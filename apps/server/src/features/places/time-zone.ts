import type { Point } from '@hereabouts/contract';
import lookUp from '@photostructure/tz-lookup';

export function timeZoneAt({ latitude, longitude }: Point): string {
  return lookUp(latitude, longitude);
}
