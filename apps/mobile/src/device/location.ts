import type { Point } from '@hereabouts/contract';

/** `unasked` also covers a refusal after which the system will still show its prompt. */
export type LocationAccess = 'granted' | 'unasked' | 'denied' | 'switched_off';

export interface Location {
  access: () => Promise<LocationAccess>;
  /** Asks for permission, and then to switch location on. */
  requestAccess: () => Promise<LocationAccess>;
  lastKnown: () => Promise<Point | null>;
  /** May never settle. */
  current: () => Promise<Point>;
}
