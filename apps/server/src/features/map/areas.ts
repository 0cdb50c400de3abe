import type { Point } from '@hereabouts/contract';

/** The socket rooms of those whose map shows this point. */
export function areaRoomsAt({ latitude, longitude }: Point): string[] {
  return [`area:${Math.floor(latitude)}:${Math.floor(longitude)}`];
}
