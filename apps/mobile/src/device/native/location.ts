import type { Point } from '@hereabouts/contract';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Location, LocationAccess } from '../location';

// An older fix may be from another town, and would list the member among the people there.
const LAST_KNOWN_MAX_AGE_MS = 60 * 60_000;

async function toAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
  if (!permission.granted) return permission.canAskAgain ? 'unasked' : 'denied';
  return (await hasServicesEnabledAsync()) ? 'granted' : 'switched_off';
}

function toPoint({ coords }: LocationObject): Point {
  return { latitude: coords.latitude, longitude: coords.longitude };
}

export const location: Location = {
  access: async () => toAccess(await getForegroundPermissionsAsync()),
  requestAccess: async () => toAccess(await requestForegroundPermissionsAsync()),
  async lastKnown() {
    const fix = await getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
    return fix && toPoint(fix);
  },
  async current() {
    // This runs every few minutes, so Android must not put up its accuracy dialog each time.
    const options = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };
    return toPoint(await getCurrentPositionAsync(options));
  },
};
