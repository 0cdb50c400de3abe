import type { Device } from '../device';

/** What touches the world beyond the app's own code. The entry point hands this in. */
export interface Outside extends Device {
  serverUrl: string;
}

let handedIn: Outside | undefined;

export function handIn(given: Outside): void {
  handedIn = given;
}

export function outside(): Outside {
  if (!handedIn) throw new Error('The entry point must call createApp first.');
  return handedIn;
}
