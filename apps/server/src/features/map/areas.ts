import type { Bounds, Point } from '@hereabouts/contract';
import type { Socket } from 'socket.io';
import { replaceRooms } from '../../core/live';
import { splitAt180 } from './split-bounds';

// The globe is cut into squares at several sizes, each square a socket room. A map joins a few of
// the size that suits its zoom, and a change is sent to the one square of each size that holds it.

const AREA_ROOM_PREFIX = 'area:';
const LARGEST_SQUARE_DEGREES = 128;
const SQUARE_DEGREES = [1 / 32, 1 / 8, 1 / 2, 2, 8, 32, LARGEST_SQUARE_DEGREES];
const SQUARES_ACROSS = 4;

function roomOf(size: number, row: number, column: number): string {
  return `${AREA_ROOM_PREFIX}${size}:${row}:${column}`;
}

function squaresBetween(from: number, to: number, size: number): number[] {
  const first = Math.floor(from / size);
  return Array.from({ length: Math.floor(to / size) - first + 1 }, (_, step) => first + step);
}

function roomsOver(bounds: Bounds): string[] {
  const span = Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
  const size =
    SQUARE_DEGREES.find((degrees) => degrees * SQUARES_ACROSS >= span) ?? LARGEST_SQUARE_DEGREES;

  return splitAt180(bounds).flatMap(({ west, south, east, north }) =>
    squaresBetween(south, north, size).flatMap((row) =>
      squaresBetween(west, east, size).map((column) => roomOf(size, row, column)),
    ),
  );
}

/** The socket rooms of those whose map shows this point. */
export function areaRoomsAt({ latitude, longitude }: Point): string[] {
  return SQUARE_DEGREES.map((size) =>
    roomOf(size, Math.floor(latitude / size), Math.floor(longitude / size)),
  );
}

export function watchArea(socket: Socket, bounds: Bounds | null): Promise<void> {
  return replaceRooms(socket, AREA_ROOM_PREFIX, bounds ? roomsOver(bounds) : []);
}
